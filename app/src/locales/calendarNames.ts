import type {CalendarNames} from '@field/core/values/calendarNames';
import {t} from './i18n';

/** Months and weekdays in the app's language, for `formatsFor`. */
export const calendarNames: CalendarNames = t('calendar', {returnObjects: true});
