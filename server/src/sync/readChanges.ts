import type {Branch} from '@field/core/branch/branch';
import {changeSchema} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import {parsePayload} from '@field/core/protocol/payload';
import {ID_PATTERN} from '@field/core/records/fields';
import {problemFromIssue} from '@field/core/problems/fromIssue';
import type {Problem} from '@field/core/problems/problem';
import {DAY_MS} from '@field/core/values/dates';
import {groupBy} from '@field/core/values/groupBy';

/** A phone may be out of reach for weeks, but its clock is never far ahead of the server's. */
const PLAUSIBLE_AGE = {min: -10 * 60_000, max: 90 * DAY_MS};

/** A normalised change, with the time at which it is judged. */
export type TimedChange = Change & {at: number};

/** One element of a push: a sound change, or what is wrong with it. */
export type Item = {id: string; unit?: string; after?: string[]; sent?: Change} & (
  {change: TimedChange; problem?: undefined} | {change?: undefined; problem: Problem}
);

const textAt = (raw: unknown, key: string) => {
  const value: unknown =
    typeof raw === 'object' && raw !== null ? Reflect.get(raw, key) : undefined;
  return typeof value === 'string' ? value.slice(0, 100) : undefined;
};

export function readItem(raw: unknown, branch: Branch, now: number): Item {
  const parsed = changeSchema.safeParse(raw);
  if (!parsed.success) {
    const [found] = parsed.error.issues.map(problemFromIssue);
    const problem: Problem = found?.field ? found : {code: 'notAChange'};
    return {id: textAt(raw, 'id') ?? '', unit: textAt(raw, 'unit'), problem};
  }
  const {id, unit, after, at = now} = parsed.data;
  const {payload, problems} = parsePayload(parsed.data, branch);
  if (problems[0]) return {id, unit, after, problem: problems[0]};
  const isPlausible = now - at >= PLAUSIBLE_AGE.min && now - at <= PLAUSIBLE_AGE.max;
  const sent = parsed.data;
  return {id, unit, after, sent, change: {...sent, payload, at: isPlausible ? at : now}};
}

export const hasUsableId = ({id}: Item) => ID_PATTERN.test(id);

/** Groups items into units, each at the place of its first change. */
export function unitsOf(items: readonly Item[]): Item[][] {
  return [...groupBy(items, item => item.unit ?? item).values()];
}
