import type {ComponentType} from 'react';

/** Open for as long as it is rendered. Dates are `YYYY-MM-DD`; none means that it was cancelled. */
export type CalendarView = ComponentType<{date: string; onClose(date?: string): void}>;
