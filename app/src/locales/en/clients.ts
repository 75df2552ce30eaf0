export const clients = {
  title: 'Clients',
  search: 'Name, identifier or phone',
  add: 'Add a client',
  count_one: '{{count}} client',
  count_other: '{{count, number}} clients',
  allDrafts: 'Show all {{count}} drafts',
  relative: 'c/o {{name}}',
  noPhone: 'No phone',
  owed: '{{amount}} owed',
  empty: {title: 'No clients yet', detail: 'You can add the first one with or without a signal.'},
  noMatch: {
    title: 'No client matches',
    detail: 'Check the spelling, or try a village, phone or number. You see only your own centers.',
    clear: 'Show all clients',
  },
} as const;
