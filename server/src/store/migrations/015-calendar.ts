import {type Kysely, sql} from 'kysely';
import {addColumns} from './addColumns';
import {addEntity} from './addEntity';
import {recoverFormerSchedules} from './formerSchedules';

export async function createCalendar(db: Kysely<unknown>) {
  await addEntity('holiday', {name: 'text', from: 'text', to: 'text'})(db);
  await addEntity(
    'meetingChange',
    {centerId: 'text', date: 'text', movedTo: 'text?', reason: 'text', uniqueKey: 'text?'},
    {references: {centerId: 'center'}, lookups: ['centerId']},
  )(db);
  await addColumns({
    center: {meetingWeekOfMonth: 'int', formerSchedules: 'text', reopenedOn: 'text'},
    loanAccount: {formerCollections: 'text'},
    change: {formerSubjectId: 'text'},
  })(db);
  await db.schema
    .createIndex('change_branchId_formerSubjectId')
    .on('change')
    .columns(['branchId', 'formerSubjectId'])
    .where('formerSubjectId', 'is not', null)
    .execute();
  await recoverFormerSchedules(db);
  // A group can now leave its center, so it gets a bundle of its own.
  await sql`update "feed" set "bundle" = 'b!' || "id" where "entity" = 'group'`.execute(db);
}
