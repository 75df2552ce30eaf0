import type {CalendarView} from './calendar.types';

/** At a desk, dates are typed. */
export const Calendar = undefined as CalendarView | undefined;
