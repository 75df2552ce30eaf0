export const officers = {
  title: 'Officers',
  officer: 'Officer',
  add: 'New officer',
  edit: 'Edit officer',
  roleHint: 'An administrator sees the whole branch. Phones follow at their next sync.',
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
    label: 'Sign out all phones',
    question: "Sign out all of {{name}}'s phones?",
    detail:
      'When it next connects, each is locked and cleared, and its unsent work goes to the review list. Reset the password too if someone may know it.',
    confirm: 'Sign out',
    done: "{{name}}'s phones are signed out",
  },
  deactivate: {
    label: 'Deactivate',
    confirm: 'Deactivate',
    question: 'Deactivate {{name}}?',
    detail:
      'Signing in stops. Each phone is locked and cleared when it next connects, and its unsent work goes to the review list.',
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
