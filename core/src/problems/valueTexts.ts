/** What is wrong with one value, and how to mend it. */
export const valueTexts = {
  required: 'Fill this in.',
  invalid: 'This value cannot be read.',
  tooLong: 'Use at most {{max}} characters.',
  tooBig: 'Use {{max}} or less.',
  tooSmall: 'Use {{min}} or more.',
  notAChoice: 'Choose one of: {{choices}}.',
};
