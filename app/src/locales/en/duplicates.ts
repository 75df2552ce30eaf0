export const merge = {
  title: 'Merge a duplicate',
  find: 'Find the other record of {{name}}.',
  suggested: 'These records look like {{name}}. Choose one, or search.',
  none: {title: 'No other record found', detail: 'Search by name, village, phone or number.'},
  who: 'Choose the record that stays.',
  keep: 'Keep this',
  keepNamed: 'Keep this: {{name}}',
  parts: {
    identifiers: 'Identifiers',
    addresses: 'Addresses',
    accounts: 'Accounts',
    others: 'Also on record',
  },
  accounts: 'Loans: {{loans}}\nOwes {{owed}}\nSaved {{saved}}',
  others: 'Family: {{family}}\nDocuments: {{documents}}\nVisits: {{visits}}',
  cannot: 'The other record cannot be closed. {{problem}}',
  action: 'Merge',
  question: 'Merge these two records?',
  outcome:
    '{{stays}} stays, with her own details. {{goes}} is closed, and its identifiers, addresses, family, documents and visits move to her. This cannot be undone.',
  inCenter: '{{name}} of {{center}}',
  reason: 'Merged as a duplicate',
  done: 'Merged',
  merged: {
    title: '{{name}} was a duplicate',
    detail: 'An administrator merged this record into another one of the same client.',
    elsewhere: 'An administrator merged this record into one in another officer’s center.',
    open: 'Open the record that stayed',
  },
  lateWork:
    'Meant for a duplicate that has been merged since. If applied, it goes to {{name}} of {{center}}.',
} as const;

export const transfers = {
  ask: 'Ask for a transfer',
  askDetail: 'If the number is right, your branch can move her to {{center}}.',
  open: {title: 'Transfer asked for', detail: 'An administrator decides. The answer shows here.'},
  granted: {
    title: 'Transfer granted',
    detail: 'She is in your center now. Choose Keep server to discard this second entry.',
  },
  declined: {
    title: 'Transfer declined',
    detail: 'Compare the number with the card, or ask your branch.',
  },
  review: {
    title: 'Transfer: {{name}}',
    why: 'This officer entered {{type}} {{number}}, which is registered in another center.',
    asked: 'Asked for',
    registered: 'Registered',
    noHolder: 'No client has this number now. Decline this, and the officer can resend the entry.',
    grant: 'Move client',
    grantQuestion: 'Move {{name}} to {{center}}?',
    grantDetail: 'Her records and accounts move with her. She owes {{owed}}.',
    decline: 'Decline',
    declineQuestion: 'Decline this transfer?',
    declineDetail: 'The officer is told only that it was declined.',
  },
} as const;
