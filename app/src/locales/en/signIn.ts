export const signIn = {
  button: 'Sign in',
  intro: 'Sign in once with a connection.\nThen work offline for up to 7 days.',
  locked: 'You have been offline for over 7 days. Sign in to go on. Your unsynced work is kept.',
  revoked: {
    deactivated: 'Account not enabled, contact your branch',
    signedOut:
      'Your branch signed this phone out. Sign in again. Unsynced work goes to your branch for review.',
  },
  problem: {
    unreachable: 'The server cannot be reached. Check your connection and the server address.',
    busy: 'The server has a problem. Try again soon.',
    notEnabled: 'Account not enabled, contact your branch',
    storage: 'The phone could not save your sign-in. Free some storage and try again.',
    failed: 'Sign-in did not finish. Try again.',
  },
  server: {
    label: 'Server address',
    hint: 'Your branch gives you this, such as branch.example.org.',
    change: 'Change server address',
    required: 'Enter the address that your branch gave you.',
    notAnAddress: 'This is not an address. It looks like branch.example.org.',
    notEncrypted: 'The address must start with https://, so that client data is encrypted.',
  },
  obstacle: {
    otherTab: {
      title: 'Open in another tab',
      detail: 'Only one tab at a time can hold your work.',
      action: 'Use here',
    },
    tooNew: {
      title: 'Update the app',
      detail:
        'A newer version saved your work on this phone. It is safe, and that version opens it.',
      action: 'Try again',
    },
    failed: {
      title: 'Your records could not be opened',
      detail: 'Nothing was deleted. Free some storage, then try again.',
      action: 'Try again',
    },
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    detail: 'You will need a connection to sign in again.',
    kept_one:
      '{{count}} unsynced change stays on this phone for your next sign-in, which needs a connection.',
    kept_other:
      '{{count}} unsynced changes stay on this phone for your next sign-in, which needs a connection.',
  },
} as const;
