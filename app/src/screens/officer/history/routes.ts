import type {Feature} from '../../../navigation/feature';
import {HistoryScreen} from './HistoryScreen';

export const history: Feature = {screens: {History: HistoryScreen}};
