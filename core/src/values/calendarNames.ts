import {format} from 'date-fns/format';

const monthNames = (pattern: string) =>
  Array.from({length: 12}, (_, month) => format(new Date(2024, month, 15), pattern));

// 1 January 2024 is a Monday.
const weekdayNames = (pattern: string) =>
  Array.from({length: 7}, (_, index) => format(new Date(2024, 0, index + 1, 12), pattern));

export const MONTHS = monthNames('MMMM');
export const SHORT_MONTHS = monthNames('MMM');
export const WEEKDAYS = weekdayNames('EEEE');
export const SHORT_WEEKDAYS = weekdayNames('EEE');
