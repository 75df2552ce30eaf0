export const link = {
  notLoaded: 'This could not be loaded',
  lastLoaded: 'Showing what was last loaded',
  loadedAt: 'As of {{when}}',
  error: {
    unreachable: 'This needs a connection, and the server cannot be reached.',
    timeout: 'The connection is too slow. Try again where the signal is better.',
    busy: 'The server has a problem. Try again soon.',
    signIn: 'Sign in again to reach the server.',
    revoked: 'This phone no longer has access. Contact your branch.',
    appTooOld: 'This app is too old for the server. Update the app.',
    appTooNew: 'This app is newer than the server. Ask your branch to update the server.',
  },
  banner: {
    offline: 'Offline. Your work is saved on this phone.',
    timeout: 'The connection is slow. Your work is saved on this phone.',
    busy: 'The server has a problem. Your work is saved on this phone.',
    restoring: 'The server was restored, and waits for other phones. Your work is saved.',
    storage: "The phone's storage is full. Free some space to sync.",
    signIn: 'Sign in again to sync. Your work is saved.',
    appTooOld: 'This app is too old for the server. Update the app to sync. Your work is saved.',
    appTooNew:
      'This app is newer than the server. Ask your branch to update the server. Your work is saved.',
  },
} as const;
