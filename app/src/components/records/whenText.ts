import {daysBetween, type IsoDate} from '@field/core/values/dates';
import type {Formats} from '@field/core/values/formats';
import {t} from '../../locales/i18n';

/** "today 09:12", "yesterday 17:40" or "4 Jan 2027, 11:05", for the middle of a sentence. */
export function whenText(instant: number, today: IsoDate, formats: Formats): string {
  const day = formats.day(instant);
  const form = (['today', 'yesterday'] as const)[daysBetween(day, today)] ?? 'other';
  return t(`records.when.${form}`, {date: formats.date(day), time: formats.time(instant)});
}
