/** `app` holds the permissions, `location` the phone's main switch, `battery` its power saver. */
export type SettingsPage = 'app' | 'location' | 'battery';

/** Resolves with false where nothing could be opened, as in a browser: say where to go instead. */
export type OpenSettings = (page?: SettingsPage) => Promise<boolean>;
