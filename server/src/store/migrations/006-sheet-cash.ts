import {type Kysely, type RawBuilder, sql} from 'kysely';
import {addColumns} from './addColumns';

type Db = Kysely<unknown>;

const clientsOnSheet = (condition = sql`1 = 1`) => sql`(
  select count(distinct entry."clientId") from "collectionEntry" entry
  where entry."branchId" = "collectionSheet"."branchId" and entry."sheetId" = "collectionSheet".id
    and entry.deleted = 0 and ${condition})`;

/** Puts records at the end of the feed, so that phones pull them again. */
async function sendAgain(db: Db, entity: string, condition: RawBuilder<unknown>) {
  const isChosen = sql`feed.entity = ${entity} and feed.gone = 0 and (feed."branchId", feed.id) in
    (select "branchId", id from ${sql.table(entity)} where ${condition})`;
  await sql`update branch set seq = seq + 1
    where id in (select "branchId" from feed where ${isChosen})`.execute(db);
  await sql`update feed set seq = (select seq from branch where branch.id = feed."branchId")
    where ${isChosen}`.execute(db);
  await sql`update scope set seq = (select seq from branch where branch.id = scope."branchId")
    where ("branchId", id) in (select feed."branchId", feed.scope from feed where ${isChosen})`.execute(
    db,
  );
}

async function countClients(db: Db) {
  const countsRows = sql`"rowCount" <> ${clientsOnSheet()}`;
  await sendAgain(db, 'collectionSheet', countsRows);
  await sql`update "collectionSheet" set "rowCount" = ${clientsOnSheet()},
    "presentCount" = ${clientsOnSheet()} - ${clientsOnSheet(sql`entry.attended = 0`)}
    where ${countsRows}`.execute(db);
}

type HeldRow = Record<'sheetId' | 'clientId', string> &
  Record<'collectedAmount' | 'savingsAmount', number> &
  Partial<Record<'loanAccountId' | 'savingsAccountId', string>>;
type Meeting = {centerId: string; meetingDate: string};
type HeldChange = {entity: string; recordId: string; payload: HeldRow & Meeting};

/** The cents that a meeting's sheet already has for the accounts of a held row. */
async function countedCents(db: Db, branchId: string, meeting: Meeting, row: HeldRow) {
  const {rows} = await sql<{repaid: number | null; saved: number | null}>`select
      sum(case when entry."loanAccountId" = ${row.loanAccountId ?? ''} then entry."collectedAmount" end) as repaid,
      sum(entry."savingsAmount") as saved
    from "collectionSheet" sheet
    join "collectionEntry" entry on entry."branchId" = sheet."branchId" and entry."sheetId" = sheet.id
    where sheet."branchId" = ${branchId} and entry."clientId" = ${row.clientId} and entry.deleted = 0
      and sheet."uniqueKey" = ${`${meeting.centerId}:${meeting.meetingDate}`}`.execute(db);
  return rows[0];
}

async function storedMeeting(db: Db, branchId: string, sheetId: string) {
  const {rows} = await sql<Meeting>`select "centerId", "meetingDate" from "collectionSheet"
    where "branchId" = ${branchId} and id = ${sheetId}`.execute(db);
  return rows[0];
}

const less = (amount: number, cents?: number | null) =>
  Math.max(0, Math.round(amount * 100) - Number(cents ?? 0)) / 100;

async function markCashInReview(db: Db) {
  const items = await sql<Record<'branchId' | 'kind' | 'work', string>>`
    select "branchId", kind, work from "reviewItem" where status = 'open' order by id`.execute(db);
  const marks = new Map<string, object[]>();
  for (const {branchId, kind, work} of items.rows) {
    const changes: HeldChange[] = JSON.parse(work);
    for (const {payload: row} of changes.filter(({entity}) => entity === 'collectionEntry')) {
      const {sheetId, clientId, loanAccountId, savingsAccountId} = row;
      const meeting =
        changes.find(each => each.entity === 'collectionSheet' && each.recordId === sheetId)
          ?.payload ?? (await storedMeeting(db, branchId, sheetId));
      if (!meeting) continue;
      const mayRepeat = kind !== 'overpayment' && kind !== 'staleRow';
      const counted = mayRepeat ? await countedCents(db, branchId, meeting, row) : undefined;
      const collectedAmount = less(row.collectedAmount, counted?.repaid);
      const savingsAmount = less(row.savingsAmount, counted?.saved);
      if (collectedAmount + savingsAmount === 0) continue;
      const key = `${branchId}/${clientId}`;
      const date = meeting.meetingDate;
      marks.set(key, [
        ...(marks.get(key) ?? []),
        {date, loanAccountId, savingsAccountId, collectedAmount, savingsAmount},
      ]);
      await sql`update client set "cashInReview" = ${JSON.stringify(marks.get(key))}
        where "branchId" = ${branchId} and id = ${clientId}`.execute(db);
    }
  }
  await sendAgain(db, 'client', sql`"cashInReview" is not null`);
}

export async function countCashByClient(db: Db) {
  await addColumns({
    client: {cashInReview: 'text'},
    savingsAccount: {mergedInto: 'text'},
    collectionSheet: {amendments: 'text', duplicateRows: 'text'},
    reviewItem: {countBoth: 'flag', seenPosted: 'int', seenOwed: 'int', seenSaved: 'int'},
  })(db);
  await countClients(db);
  await markCashInReview(db);
}
