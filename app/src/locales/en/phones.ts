export const phones = {
  title: 'Phones',
  none: 'Not signed in on any phone',
  phone: 'Phone',
  browser: 'Browser',
  version: 'App {{version}}',
  outdatedVersion: 'App {{version}}, must be updated',
  since: 'Signed in: {{when}}',
  status: {
    signedIn: 'Signed in',
    needsSignIn: 'Must sign in',
    signedOut: 'Signed out',
    lost: 'Lost',
  },
  willLock: 'Locks when it next connects',
  locked: 'Locked and cleared: {{when}}',
  unsent: {
    nothing: 'Nothing was unsent then',
    unknown: 'This version does not report unsent work',
    some: 'Unsent then: {{list}}',
    unsentChanges_one: '{{count}} change',
    unsentChanges_other: '{{count}} changes',
    unsentFiles_one: '{{count}} file',
    unsentFiles_other: '{{count}} files',
    unsentSheets_one: '{{count}} open sheet',
    unsentSheets_other: '{{count}} open sheets',
    cash: '{{cash}} in cash',
  },
  signOut: {
    label: 'Sign out as lost',
    question: 'Sign out this one alone?',
    detail:
      'When it next connects, it is locked and cleared, and its unsent work goes to the review list. Reset the password too if someone may know it.',
    confirm: 'Sign out',
  },
  mustUpdate: {
    title: 'Must update the app first: {{names}}',
    detail:
      'Version 0.1.0 works out wrong dues for rounded or imported loans, holidays and monthly centers. Sign out any such phone that is no longer used.',
  },
} as const;

export const ownPassword = {
  title: 'Change password',
  detail: 'You stay signed in here. Your other phones keep their work, and ask for the new one.',
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatPassword: 'Repeat new password',
  hint: 'At least {{min}} characters',
  done: 'Your password is changed',
} as const;
