import {dayOf} from '@field/core/values/dates';
import type {Db} from '../store/tables';

export type BranchMoment = {branchId: string; now: number};

export async function todayAt(db: Db, {branchId, now}: BranchMoment) {
  const {timeZone} = await db
    .selectFrom('branch')
    .select('timeZone')
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow();
  return dayOf(now, timeZone);
}
