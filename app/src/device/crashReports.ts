import {buildSettings} from './buildSettings';
import {SCREEN_CRUMB} from './crashPolicy';
import {addBreadcrumb, captureException, setUser, startSdk} from './crashSdk';

/** Without a DSN nothing starts, and the other calls here send nothing. */
export function startCrashReports(dsn = buildSettings.sentryDsn): void {
  if (dsn) startSdk(dsn);
}

/** Undefined after sign-out. */
export const setCrashOfficer = (id: string | undefined): void => setUser(id ? {id} : null);

/** Takes a route's name, never its params. */
export const noteScreen = (name: string): void =>
  addBreadcrumb({category: SCREEN_CRUMB, message: name});

export const sendCrashReport = (error: unknown): void => void captureException(error);
