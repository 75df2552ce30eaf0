/** What is wrong with one value, and how to mend it. */
export const valueTexts = {
  unknownField: 'The server does not know this detail. Ask your branch to update it, then retry.',
  required: 'Fill this in.',
  invalid: 'This value cannot be read.',
  tooLong: 'Use at most {{max}} characters.',
  tooBig: 'Use {{max}} or less.',
  tooSmall: 'Use {{min}} or more.',
  notAChoice: 'Choose one of: {{choices}}.',
  notAUsername: 'Use 2 to 64 letters, digits, dots or dashes, with no spaces.',
  needsLetter: 'A name needs at least one letter.',

  notADate: 'This is not a day on the calendar. Check the day, month and year.',
  unreadableDate: 'Type the day, month and year like this: {{example}}.',
  shortYear: 'Type all four digits of the year.',
  noSuchYear: 'The year {{year}} cannot be right. Check its four digits.',
  noSuchMonth: 'There is no month {{month}}. Check the order of the day and month.',
  noSuchDay: 'There is no {{day}} {{month}} {{year}}. Use a day from 1 to {{days}}.',
  notATime: 'Type a time such as 9:30 or 2:30 pm.',
  ambiguousTime: 'This could mean {{day}}, or {{night}} at night. Type the one you mean.',
  noSuchTime: 'There is no {{time}} on the clock. Use a time from 00:00 to 23:59.',

  notAPhone: 'Check for a missing or extra digit. Start a foreign number with + and its code.',
  phoneTooShort: 'A digit or more is missing. A mobile number looks like {{example}}.',
  phoneTooLong: 'There are too many digits. A mobile number looks like {{example}}.',
  phoneCharacters: 'Type one phone number, in digits.',

  identifierTooShort: 'Type the whole number: at least {{min}} letters or digits.',
  identifierFiller: 'This is not a real number. Type the one on the card, or use another card.',
  identifierLength: 'This is too short or too long for the national ID. Compare it with the card.',
  identifierFormat: 'This does not fit the national ID’s format. Compare it with the card.',
  identifierCheckDigit: 'A digit is wrong, or two are swapped. Compare the number with the card.',

  notANumber: 'Type a number in digits.',
  notAWholeNumber: 'Type a whole number, in digits only.',
  misplacedSeparator: 'A comma, dot or space is out of place. Type the number without grouping.',
  ambiguousAmount: 'This could mean {{large}} or {{small}}. Type the one you mean.',
  negativeAmount: 'An amount cannot be negative. Use 0 or more.',
  tooManyDecimals: 'Use at most two decimals.',

  notCoordinates: 'Type the latitude and then the longitude, such as 24.7955, 84.9994.',
  offTheGlobe: 'This is off the globe. Latitude runs from -90 to 90, longitude from -180 to 180.',
};
