import type {Branch} from '@field/core/branch';
import {dayOf, daysBetween, type IsoDate} from '@field/core/values/dates';
import {formatsFor} from '@field/core/values/formats';
import {t} from './i18n';

/** "today 09:12", "yesterday 17:40" or "3 Jan 2027, 08:15". */
export function momentText(instant: number, branch: Branch, today: IsoDate): string {
  const formats = formatsFor(branch);
  const [day, time] = [dayOf(instant, branch.timeZone), formats.time(instant)];
  const daysAgo = daysBetween(day, today);
  if (daysAgo === 0) return t('link.moment.today', {time});
  if (daysAgo === 1) return t('link.moment.yesterday', {time});
  return t('link.moment.earlier', {date: formats.date(day), time});
}
