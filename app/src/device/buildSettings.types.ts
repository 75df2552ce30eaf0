export interface BuildSettings {
  /** Offered on the sign-in screen. Empty when the build names no server. */
  serverUrl: string;
  hasMapsKey: boolean;
  /** Empty when crash reports are off. */
  sentryDsn: string;
  buildNumber: string;
}
