import {z} from 'zod';
import type {Profile} from '../branch/branch';
import {isCarriedOver} from '../cash/cashEntry';
import {changeoverDaysOf} from '../centers/meetings';
import type {Book} from '../records/book';
import type {Records} from '../records/record';
import {startOfDay} from '../values/dates';
import {POSTING_ENTITIES, type PullReply, recordSchemaOf} from './sync';

/** An administrator's phone holds others' sheet rows, their lines and cash entries for this long. */
export const COLLECTION_DAYS = 7;

/** What leaves a phone as it ages. A row goes by its sheet, so sheets come first. */
export const AGING_ENTITIES = [
  'collectionSheet',
  'visit',
  'cashEntry',
  ...POSTING_ENTITIES,
] as const;

export type AgingEntity = (typeof AGING_ENTITIES)[number];

/** How far back a phone's records go. Before its first pull, nothing is left out. */
export type HistoryWindow = Partial<Pick<PullReply, 'historyFrom' | 'collectionsFrom'>>;

export type Holder = Pick<Profile, 'id' | 'branch'>;

/** The day from which a phone holds every sheet row and ledger line. */
export const ledgerFromOf = ({historyFrom = '', collectionsFrom = historyFrom}: HistoryWindow) =>
  collectionsFrom;

/**
 * Tells the records that a phone no longer holds. `server/src/feed/recentHistory.ts` leaves the same
 * ones out of a pull. The holder's own postings stay longest, since they tell a replay of the queue
 * what a balance already counts.
 */
export function agedOutTest(book: Book, window: HistoryWindow, {id, branch}: Holder) {
  const {historyFrom = '', collectionsFrom = ''} = window;
  const firstInstant = historyFrom ? startOfDay(historyFrom, branch.timeZone) : -Infinity;
  function isOnChangeover({centerId, meetingDate}: Records['collectionSheet']) {
    const center = book.get('center', centerId);
    return !!center?.formerSchedules && changeoverDaysOf(center).includes(meetingDate);
  }
  const tests: {[Name in AgingEntity]: (record: Records[Name]) => boolean} = {
    collectionSheet: sheet =>
      sheet.meetingDate < historyFrom &&
      (sheet.submittedAt ?? 0) < firstInstant &&
      !isOnChangeover(sheet),
    visit: ({at}) => at < firstInstant,
    cashEntry: entry => isCarriedOver(entry, book),
    collectionEntry: ({postedOn, sheetId}) =>
      postedOn < historyFrom ||
      (postedOn < collectionsFrom && book.get('collectionSheet', sheetId)?.officerId !== id),
    ledgerLine: ({postedOn, kind, officerId}) =>
      postedOn < historyFrom ||
      (postedOn < collectionsFrom && kind === 'collection' && officerId !== id),
  };
  return <Name extends AgingEntity>(entity: Name, record: Records[Name]) => tests[entity](record);
}

/** The lists in which routes give records that a phone may no longer hold. */
export const OLDER_LISTS = {
  sheets: 'collectionSheet',
  entries: 'collectionEntry',
  lines: 'ledgerLine',
  visits: 'visit',
} as const;

export const olderRecordsSchema = z.object({
  sheets: z.array(recordSchemaOf(OLDER_LISTS.sheets)),
  entries: z.array(recordSchemaOf(OLDER_LISTS.entries)),
  lines: z.array(recordSchemaOf(OLDER_LISTS.lines)),
  visits: z.array(recordSchemaOf(OLDER_LISTS.visits)),
});

export type OlderRecords = Partial<z.output<typeof olderRecordsSchema>>;
