export const sync = {
  title: 'Sync',
  now: 'Sync now',
  toDecide: '{{count}} to decide',
  sending: 'Sending, {{sent}} of {{total}} done',
  sections: {stuck: 'Needs your decision', waiting: 'Waiting to send', review: 'With your branch'},
  showMore: 'Show {{count}} more',
  empty: {title: 'Everything is synced', detail: 'The server has all your work.'},
  unreadable: {
    title_one: '{{count}} stored item could not be read',
    title_other: '{{count}} stored items could not be read',
    detail:
      'It was set aside, and records are downloaded again. Check that your latest work is here, and tell your branch.',
  },
  action: {
    newClient: 'New client: {{name}}',
    clientEdit: 'Details changed: {{name}}',
    sheet: 'Collection sheet: {{name}}',
    create: '{{entity}} added: {{name}}',
    update: '{{entity}} changed: {{name}}',
    delete: '{{entity}} deleted: {{name}}',
    review: 'Review decision',
    onboarding: 'With {{identifiers}} and {{addresses}}',
    identifiers_one: '{{count}} identifier',
    identifiers_other: '{{count}} identifiers',
    addresses_one: '{{count}} address',
    addresses_other: '{{count}} addresses',
    sheetDetail: '{{date}} · {{cash}} in cash',
    heldUp: 'Waits for your decision above',
  },
  conflict: {
    mine: 'Mine',
    server: "Server's",
    before: 'Before',
    keepMine: 'Keep mine',
    keepServer: 'Keep server',
    changedBy: 'Also changed by {{name}}, {{when}}',
    deletedBy: 'Deleted by {{name}}, {{when}}. Keep mine brings it back.',
    deletedByMe: 'You deleted this, but it has changed since.',
    sameValues: 'Their change was to other details. Keep mine keeps both.',
    elsewhere: 'This record is no longer in your centers.',
    registered: '{{type}} {{number}} is already registered in this branch.',
    registeredTo: '{{type}} {{number}} is already registered to {{name}}.',
    mendNumber: 'Keep mine lets you correct the number.',
    sameNumber: {
      title: 'The number is unchanged',
      detail:
        "The server refuses it again, unless the other client's number has been corrected since.",
      send: 'Send anyway',
    },
    openClient: 'Open {{name}}',
    sheet:
      'This meeting was already submitted, and the two sheets were merged. No money is posted twice.',
    sheetDiffers: 'These rows differ. Your branch will decide them, whichever you choose.',
    row: '{{collected}} repaid\n{{savings}} saved',
    absentRow: '{{collected}} repaid\n{{savings}} saved\nAbsent',
  },
  failure: {
    correct: 'Correct',
    resend: 'Resend',
    field: '{{label}}: {{problem}}',
    gone: 'It has been deleted, or is no longer in your centers.',
    reviewOrphan:
      'The record that this work builds on was dismissed or deleted. Discard this decision, then dismiss the work in the review list.',
    lostParent: 'An earlier change that this builds on is missing. Retry sends it by itself.',
  },
  discard: {
    title: 'Discard your work?',
    detail: 'This is removed from your phone, and is not sent:\n{{list}}',
    more: 'and {{count}} more',
  },
  review: {
    open: 'An administrator decides.',
    dismissed: 'Dismissed: {{reason}}',
  },
} as const;

export const reviews = {
  title: 'Review list',
  empty: {
    title: 'Nothing to review',
    detail: 'Work that cannot be applied unseen arrives here, so that none is lost.',
  },
  from: 'From {{name}}, {{when}}',
  now: 'Now',
  held: 'If applied',
  posted: 'Posted',
  cash: '{{cash}} held for {{name}}',
  kind: {
    leftBehind: 'Done for a center or client that this officer no longer has.',
    deactivated: 'Sent after this officer was deactivated.',
    overpayment: "More than the loan owed. Applying puts it into the client's savings.",
    staleRow:
      "The client had moved, or the account was closed. Applying posts it to the client's accounts.",
    differingRow:
      'A second sheet for this meeting differs. Applying reverses the posted row and posts this one.',
  },
  apply: 'Apply',
  dismiss: 'Dismiss',
  applied: 'Apply this work?',
  dismissed: 'Dismiss this work?',
  refused: 'The server refused a decision',
  refusedDetail: 'Open Sync to see why.',
} as const;
