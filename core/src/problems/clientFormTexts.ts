/** What only a client's forms can find wrong. */
export const clientFormTexts = {
  retypeDiffers: 'The two numbers differ. Compare both with the card.',
  differsFromCard: 'The scanned card’s number ends in {{digits}}. Compare this with the card.',
  identifierRepeated: 'This number is already entered above. Remove one of the two.',
};
