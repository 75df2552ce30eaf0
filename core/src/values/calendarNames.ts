const MONTHS = [
  ...['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August'],
  ...['September', 'October', 'November', 'December'],
];
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const shortened = (names: string[]) => names.map(name => name.slice(0, 3));

/** English for dates, as i18next resources. Weeks begin on Monday. */
export const calendarTexts = {
  months: MONTHS,
  shortMonths: shortened(MONTHS),
  weekdays: WEEKDAYS,
  shortWeekdays: shortened(WEEKDAYS),
};

export type CalendarNames = typeof calendarTexts;
