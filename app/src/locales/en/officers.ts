export const officers = {
  title: 'Officers',
  officer: 'Officer',
  add: 'New officer',
  name: 'Full name',
  username: 'Username',
  usernameHint: 'For signing in, with no spaces',
  role: 'Role',
  lastSync: 'Last sync',
  you: '{{name}} (you)',
  password: {
    title: 'One-time password',
    detail:
      'Give these to {{name}}, who chooses a new password at sign-in. This one is not shown again.',
    label: 'Password',
    backUp: 'Ask for a backup soon: after a restore, no phone can bring back a password.',
  },
  account: 'Account',
  reset: {
    label: 'Reset password',
    confirm: 'Reset',
    question: "Reset {{name}}'s password?",
    detail:
      'The old one stops working. Work on the phone is kept, and syncs after the next sign-in.',
  },
  lost: {
    label: 'Sign out a lost phone',
    question: "Sign out all of {{name}}'s phones?",
    detail: 'Each is locked when it next connects. Reset the password too if someone may know it.',
    confirm: 'Sign out',
    done: "{{name}}'s phones are signed out",
  },
  deactivate: {
    label: 'Deactivate',
    confirm: 'Deactivate',
    question: 'Deactivate {{name}}?',
    detail: 'Signing in stops. Unsent work from the phone still reaches the review list.',
  },
  reactivate: 'Reactivate',
  stranded: 'These centers need another officer',
  handOver: {
    label: 'Hand over all centers',
    to: 'Hand over to',
    nobody: 'There is no other active officer. Add one first.',
    question_one: 'Hand {{count}} center to {{to}}?',
    question_other: 'Hand {{count}} centers to {{to}}?',
    detail:
      "They move with their clients at the next sync. {{from}}'s unsent work for them goes to the review list.",
    clash: '{{to}} would have two meetings at once: {{first}} and {{second}}.',
    confirm: 'Hand over',
    done: '{{to}} now has these centers',
  },
} as const;
