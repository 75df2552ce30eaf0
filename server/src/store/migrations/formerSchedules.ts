import {isEqual} from 'es-toolkit/predicate/isEqual';
import {type Kysely, sql} from 'kysely';
import {dayOf} from '@field/core/values/dates';

const FIELDS = ['meetingWeekday', 'meetingEveryWeeks', 'firstMeetingOn'];

type Applied = {branchId: string; id: string; payload: string; at: number; timeZone: string};
type Schedule = {days: Record<string, unknown>; since: string};

/** Release 0.1.0 kept only a center's present schedule. The others are in its history. */
export async function recoverFormerSchedules(db: Kysely<unknown>) {
  // Only an applied change keeps its payload.
  const {rows} = await sql<Applied>`
    select "branchId", "recordId" as "id", "payload", "at", "timeZone"
    from "change" join "branch" on "branch"."id" = "branchId"
    where "entity" = 'center' and "payload" is not null
    order by "change"."seq", "position"`.execute(db);
  const byCenter = new Map<string, Schedule[]>();
  for (const {branchId, id, payload, at, timeZone} of rows) {
    const earlier = byCenter.get(`${branchId}/${id}`) ?? [];
    const last = earlier.at(-1);
    const fields = {...last?.days, ...JSON.parse(payload)};
    const days = Object.fromEntries(FIELDS.map(field => [field, fields[field] ?? undefined]));
    if (isEqual(days, last?.days)) continue;
    byCenter.set(`${branchId}/${id}`, [...earlier, {days, since: dayOf(at, timeZone)}]);
    if (!last) continue;
    const former = JSON.stringify(earlier.map(each => ({...each.days, since: each.since})));
    await sql`update "center" set "formerSchedules" = ${former}
      where "branchId" = ${branchId} and "id" = ${id}`.execute(db);
  }
}
