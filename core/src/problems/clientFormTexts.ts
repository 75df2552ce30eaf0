/** What only a client's forms can find wrong. */
export const clientFormTexts = {
  retypeDiffers: 'The two numbers differ. Compare both with the card.',
  identifierRepeated: 'This number is already entered above. Remove one of the two.',
};
