import type {Feature} from '../../../navigation/feature';
import {SheetScreen} from './SheetScreen';
import {SheetsScreen, SheetsTile} from './SheetsScreen';

export const collections: Feature = {
  screens: {Sheets: SheetsScreen, Sheet: SheetScreen},
  tiles: [{order: 30, Component: SheetsTile}],
};
