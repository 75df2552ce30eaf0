import {nextMeetingOf} from '@field/core/centers/calendar';
import {POSTING_DAYS, type PullReply, type Row} from '@field/core/protocol/sync';
import {addDaysTo, dayOf, daysBetween, type IsoDate} from '@field/core/values/dates';
import {proofOfOfficers} from '../recovery/officerProofs';
import {proofsFor} from '../recovery/pushLog';
import type {Database} from '../store/database';
import {LoadedBook} from '../store/loadedBook';
import type {BranchRow, Db, ScopeRow} from '../store/tables';
import type {Caller} from '../auth/caller';
import {BadCursor, type Cursor, decodeCursor, encodeCursor} from './cursor';
import {contentOf, entriesAfter, type Entry, type Reader} from './pageContent';
import {RecentHistory} from './recentHistory';
import {assignmentsOf, roleChangedSeqOf} from '../auth/reach';
import {BRANCH_SCOPE, centerIdOf, centerScope, officerScope} from './scopes';

/** About 60 kB gzipped, or ten seconds at 50 kbit/s. */
export const PAGE_ROWS = 2000;
/** Packing halves a row's bytes. */
export const PACKED_PAGE_ROWS = 2 * PAGE_ROWS;
/** The page that completes today's centers takes little else, so that work can start. */
const TODAY_PAGE_SHARE = 0.2;

/** Days until a scope is needed: the branch's own records at once, a center at its next meeting. */
async function urgencyOf({db, caller}: Reader, unstarted: ScopeRow[], today: IsoDate) {
  const ids = unstarted.flatMap(({id}) => centerIdOf(id) ?? []);
  const book = new LoadedBook(db, caller.branchId);
  function waitFor(centerId: string) {
    const center = book.get('center', centerId);
    const nextOn = center && nextMeetingOf(book, center, today);
    return nextOn ? daysBetween(today, nextOn) : Number.MAX_SAFE_INTEGER;
  }
  const waits = await book.readFully(() => new Map(ids.map(id => [centerScope(id), waitFor(id)])));
  return ({id}: ScopeRow) => waits.get(id) ?? (centerIdOf(id) ? -1 : -2);
}

/** A cursor is refused if its pulls brought too much or too little: for another role, or less history. */
function startingCursor(
  since: string | undefined,
  {epoch, seq}: BranchRow,
  roleSeq: number,
  skipsHistory: boolean,
): Cursor {
  const given = since ? decodeCursor(since) : undefined;
  if (given?.epoch !== epoch) return {epoch, positions: new Map(), skipsHistory};
  const latest = Math.max(0, ...[...given.positions.values()].map(position => position.seq));
  if (latest > seq || latest < roleSeq || (given.skipsHistory && !skipsHistory))
    throw new BadCursor();
  return {...given, skipsHistory};
}

/** What the phone lacks of a scope. Of one that is no longer the caller's, it is everything. */
async function owedOf(reader: Reader, {id, number}: ScopeRow, {positions, partial}: Cursor) {
  const position = positions.get(number);
  if (!position || !reader.isVisible(id)) return entriesAfter(reader, id, 0);
  const entries = await entriesAfter(reader, id, position.isStarted ? position.seq : 0);
  const afterBundle = partial?.scope === number ? partial.afterBundle : '';
  return entries.filter(
    entry => entry.bundle > afterBundle && !(entry.gone && entry.seq <= position.seq),
  );
}

type Plan = {behind: ScopeRow[]; urgency(scope: ScopeRow): number; head: number; pageRows: number};

/**
 * Takes whole scopes while they fit, and moves the cursor past them. A payment and the balance that
 * it changes are in one bundle, and a bundle is never split.
 */
async function fillPage(reader: Reader, cursor: Cursor, {behind, urgency, head, pageRows}: Plan) {
  let page: Entry[] = [];
  let hasTodaysCenter = false;
  for (const scope of behind) {
    const room = hasTodaysCenter && urgency(scope) > 0 ? pageRows * TODAY_PAGE_SHARE : pageRows;
    if (page.length >= room) break;
    const owed = await owedOf(reader, scope, cursor);
    const isVisible = reader.isVisible(scope.id);
    const seq = cursor.partial?.scope === scope.number ? cursor.partial.seq : head;
    if (isVisible && owed.length > pageRows) {
      const afterBundle = owed[Math.ceil(room) - page.length - 1]?.bundle ?? '';
      cursor.partial = {scope: scope.number, seq, afterBundle};
      return page.concat(owed.filter(entry => entry.bundle <= afterBundle));
    }
    if (page.length > 0 && page.length + owed.length > room) break;
    page = page.concat(owed);
    hasTodaysCenter ||= urgency(scope) === 0;
    if (cursor.partial?.scope === scope.number) cursor.partial = undefined;
    if (isVisible) cursor.positions.set(scope.number, {isStarted: true, seq});
    else cursor.positions.delete(scope.number);
  }
  return page;
}

async function readerFor(db: Db, caller: Caller, today: IsoDate): Promise<Reader> {
  const assignments = await assignmentsOf(db, caller);
  const centers = assignments.filter(({toSeq}) => toSeq === null).map(a => centerScope(a.centerId));
  const visible = new Set([BRANCH_SCOPE, officerScope(caller.id), ...centers]);
  const isVisible = (scope: string) => caller.role === 'admin' || visible.has(scope);
  return {db, caller, assignments, isVisible, historyFrom: addDaysTo(today, -POSTING_DAYS)};
}

async function proofsWith(db: Db, branch: BranchRow, caller: Caller, pulled: Row[], now: number) {
  const {checkpoint, proofs = []} = await proofsFor(db, branch, caller);
  return {
    checkpoint,
    proofs: [...proofs, ...(await proofOfOfficers(db, branch, pulled, now))],
    ...(branch.isRecovering === 1 && ({isRecovering: true} as const)),
  };
}

/** The next page of what has changed for the caller. A cursor of an old epoch starts afresh. */
export const pullChanges = (
  database: Database,
  caller: Caller,
  since: string | undefined,
  now: number,
  {pageRows = PAGE_ROWS, keepsProofs = false, skipsHistory = false} = {},
): Promise<PullReply> =>
  database.snapshot(async db => {
    const {branchId} = caller;
    const branch = await db
      .selectFrom('branch')
      .selectAll()
      .where('id', '=', branchId)
      .executeTakeFirstOrThrow();
    const cursor = startingCursor(since, branch, await roleChangedSeqOf(db, caller), skipsHistory);
    const {positions} = cursor;
    const today = dayOf(now, branch.timeZone);
    const reader = await readerFor(db, caller, today);
    if (skipsHistory)
      reader.recent = new RecentHistory(db, caller, reader.historyFrom, today, branch.timeZone);
    const scopes = await db
      .selectFrom('scope')
      .selectAll()
      .where('branchId', '=', branchId)
      .execute();
    const visible = scopes.filter(scope => reader.isVisible(scope.id));

    const isUnstarted = ({number}: ScopeRow) => !positions.get(number)?.isStarted;
    const isBehind = (scope: ScopeRow) => {
      const position = positions.get(scope.number);
      if (!reader.isVisible(scope.id)) return position !== undefined;
      return !position?.isStarted || position.seq < scope.seq;
    };
    for (const scope of visible) {
      const isCurrent = !isBehind(scope);
      if (isCurrent || !positions.has(scope.number)) {
        positions.set(scope.number, {isStarted: isCurrent, seq: branch.seq});
      }
    }

    // Its records may be removed by way of other scopes, so if it comes back it must come whole.
    for (const {id, number} of scopes) {
      if (reader.isVisible(id) || !positions.has(number)) continue;
      positions.set(number, {isStarted: false, seq: 0});
      if (cursor.partial?.scope === number) cursor.partial = undefined;
    }

    const urgency = await urgencyOf(reader, visible.filter(isUnstarted), today);
    const rank = (scope: ScopeRow) =>
      scope.number === cursor.partial?.scope ? -3 : urgency(scope);
    const behind = scopes.filter(isBehind).sort((a, b) => rank(a) - rank(b) || a.number - b.number);
    const page = await fillPage(reader, cursor, {behind, urgency, head: branch.seq, pageRows});

    const centers = visible.filter(({id}) => centerIdOf(id));
    const content = await contentOf(reader, page);
    const caughtUp = behind.flatMap(scope =>
      reader.isVisible(scope.id) && !isBehind(scope) ? scope.id : [],
    );
    await reader.recent?.addStandIns(content.records, caughtUp);
    const {collectionsFrom} = reader.recent ?? {};
    return {
      ...content,
      ...(keepsProofs && (await proofsWith(db, branch, caller, content.records, now))),
      cursor: encodeCursor(cursor),
      more: scopes.some(isBehind),
      epoch: branch.epoch,
      historyFrom: reader.historyFrom,
      ...(collectionsFrom && {collectionsFrom}),
      progress: {
        done: centers.length - centers.filter(isUnstarted).length,
        total: centers.length,
        todayReady: !visible.some(scope => isUnstarted(scope) && urgency(scope) <= 0),
      },
    };
  });
