import type {Visit} from '@field/core/paths/visit';
import {type DayPath, isAccurate, type TrackPoint} from '@field/core/paths/tracks';
import {travelOf} from '@field/core/paths/travel';
import {addDaysTo, type IsoDate, startOfDay} from '@field/core/values/dates';
import {chunksOf} from '../store/chunks';
import type {Db} from '../store/tables';
import type {Caller} from '../auth/caller';
import {LoadedBook} from '../store/loadedBook';
import {loadReach} from '../auth/reach';

const COLUMNS = [
  'id',
  'officerId',
  'dayDate',
  'lat',
  'lng',
  'accuracyM',
  'at',
  'startedAt',
] as const;

/** A point that is already stored stays as it is, so a batch is safe to repeat. */
export async function savePoints(
  db: Db,
  {id: officerId, branchId}: Pick<Caller, 'id' | 'branchId'>,
  points: readonly TrackPoint[],
) {
  const rows = points
    .filter(isAccurate)
    .map(point => ({...point, startedAt: point.startedAt ?? null, officerId, branchId}));
  for (const chunk of chunksOf(rows, COLUMNS.length + 1)) {
    await db
      .insertInto('trackPoint')
      .values(chunk)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Without visits to clients and centers that the caller no longer has. */
async function visitsOn(db: Db, caller: Caller, officerId: string, date: IsoDate) {
  const {timeZone} = await db
    .selectFrom('branch')
    .select('timeZone')
    .where('id', '=', caller.branchId)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('visit')
    .select('id')
    .where('branchId', '=', caller.branchId)
    .where('officerId', '=', officerId)
    .where('at', '>=', startOfDay(date, timeZone))
    .where('at', '<', startOfDay(addDaysTo(date, 1), timeZone))
    .orderBy('at')
    .execute();
  const loaded = new LoadedBook(db, caller.branchId);
  const named = rows.map(({id}) => ({entity: 'visit' as const, id}));
  const reachOf = await loadReach(db, caller, loaded, named);
  return rows.flatMap(({id}): Visit | [] => {
    const visit = loaded.get('visit', id);
    return visit && reachOf(loaded, 'visit', visit) === 'now' ? visit : [];
  });
}

export async function dayPathOf(
  db: Db,
  caller: Caller,
  officerId: string,
  date: IsoDate,
): Promise<DayPath> {
  const rows = await db
    .selectFrom('trackPoint')
    .select(COLUMNS)
    .where('branchId', '=', caller.branchId)
    .where('officerId', '=', officerId)
    .where('dayDate', '=', date)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const points = rows.map(row => ({...row, startedAt: row.startedAt ?? undefined}));
  const distanceKm = Number(travelOf(points).km.toFixed(3));
  return {points, visits: await visitsOn(db, caller, officerId, date), distanceKm};
}
