import {z} from 'zod';
import type {Problem} from '../problems/problem';
import {type Entity, fieldsExcept, ofBranch} from '../records/entity';
import {dateField, idField, labelField, type Stored} from '../records/fields';
import {daysBetween, type IsoDate} from '../values/dates';

/** A mistyped year must not stop a branch's collections. A longer closure takes two holidays. */
const LONGEST_HOLIDAY_DAYS = 90;

export const holidaySchema = z.object({name: labelField, from: dateField, to: dateField});

const derived = z.object({branchId: idField});

export type Holiday = Stored<typeof holidaySchema, typeof derived>;

export const holidayAmong = (holidays: readonly Holiday[], date: IsoDate) =>
  holidays.find(({from, to}) => from <= date && date <= to);

export function checkHolidayDays({from, to}: Pick<Holiday, 'from' | 'to'>): Problem | undefined {
  const days = daysBetween(from, to);
  if (days >= 0 && days <= LONGEST_HOLIDAY_DAYS) return undefined;
  return {code: 'periodOutOfRange', field: 'to', params: {max: LONGEST_HOLIDAY_DAYS}};
}

export const holiday: Entity<Holiday> = {
  schema: holidaySchema,
  derived,
  parent: ofBranch,
  rights: {admin: {create: true, update: fieldsExcept(holidaySchema), delete: true}},
  check: ({record}) => checkHolidayDays(record),
  effects: ({record}, {book, branch}) => book.patch('holiday', record.id, {branchId: branch.id}),
};
