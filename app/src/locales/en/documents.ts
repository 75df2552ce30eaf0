export const documents = {
  title: 'Documents',
  add: 'Add document',
  kind: 'Kind of document',
  name: 'Name',
  nameExample: 'Ration card, back',
  named: '{{kind}} · {{name}}',
  empty: 'No documents yet',
  emptyDetail: 'Photograph a card or an agreement, or choose a file of up to {{max}} MB.',
  delete: 'Delete document',
} as const;
