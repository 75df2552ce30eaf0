import {cashRoutes} from './cash';
import {documentRoutes} from './documents';
import {historyRoutes} from './history';
import {officerRoutes} from './officers';
import {olderRecordRoutes} from './olderRecords';
import {ownPasswordRoutes} from './ownPassword';
import {phoneRoutes} from './phones';
import {recoveryRoutes} from './recovery';
import {registerRoutes} from './register';
import {reportRoutes} from './reports';
import type {Routes} from './routes';
import {storeKeyRoutes} from './storeKeys';
import {syncRoutes} from './sync';
import {trackRoutes} from './tracks';

/**
 * Every route here needs a session, and finds who is asking in `request.caller`. A route's `config`
 * may add `adminOnly`, `openToDeactivated` or `openToLost`.
 */
// prettier-ignore
export const SIGNED_IN_ROUTES: Routes[] = [
  syncRoutes,
  recoveryRoutes,
  storeKeyRoutes,
  officerRoutes,
  phoneRoutes,
  ownPasswordRoutes,
  historyRoutes,
  documentRoutes,
  trackRoutes,
  registerRoutes,
  olderRecordRoutes,
  reportRoutes,
  cashRoutes,
];
