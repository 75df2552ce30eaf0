import type {Feature} from '../../../navigation/feature';
import {DecisionsScreen} from './DecisionsScreen';
import {UnseenDecisions} from './UnseenDecisions';

declare module '../../../navigation/params' {
  interface RouteParams {
    Decisions: undefined;
  }
}

export const decisions: Feature = {
  screens: {Decisions: DecisionsScreen},
  statusRows: [{order: 2, Component: UnseenDecisions}],
};
