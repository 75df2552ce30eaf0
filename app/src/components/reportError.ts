import {sendCrashReport} from '../device/crashReports';

/** Where every unexpected error that the app catches goes. */
export function reportError(error: unknown): void {
  console.error(error);
  sendCrashReport(error);
}
