export const cardScan = {
  start: 'Scan the card',
  again: 'Scan again',
  aim: 'Hold the card’s QR code in view, flat and in good light.',
  picture: 'Choose a picture',
  noCamera: 'You can close this and type the details.',
  noCode: 'No QR code was found in this picture. Try a sharper one.',
  unusable: 'This code has no card details or number. Try the card’s other code, or type them.',
  filled: {title: 'Card read', detail: 'Check each step.'},
  replace: {
    title: 'Use the card of {{name}}?',
    detail: 'It replaces the name, age and address that are entered here.',
    confirm: 'Use this card',
  },
  number: {
    title: 'Use this as a card’s number?',
    confirm: 'Use the number',
    added: 'Added to the identifiers',
    full: 'There is no room for another identifier. Remove one first.',
  },
} as const;
