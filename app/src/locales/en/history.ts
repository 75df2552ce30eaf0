export const history = {
  title: 'History',
  empty: 'No changes yet',
  emptyDetail: 'Each change is listed here, with who made it and when.',
  older: 'Show older changes',
  byline: '{{name}}, {{when}}',
  create: '{{what}} added',
  update: '{{what}} changed',
  delete: '{{what}} deleted',
  group: 'Group {{name}}',
  was: 'Was: {{value}}',
  showNumber: 'Show number',
  hideNumber: 'Hide number',
} as const;
