import type {Branch} from '@field/core/branch/branch';
import {meetingOn} from '@field/core/centers/calendar';
import type {Book} from '@field/core/records/book';
import {type CollectionSheet, sheetKey} from '@field/core/collections/collectionSheet';
import {dueToday} from '@field/core/lending/dues';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {totalsOf} from '@field/core/collections/sheet';
import {checkRow, type SheetDraft} from '@field/core/collections/sheetDraft';
import type {PhoneFacts} from '@field/core/collections/sheetDues';
import type {IsoDate} from '@field/core/values/dates';
import type {LeftOutSheet} from '@field/offline/lending/leftOutSheets';

export type ListedSheet = Pick<
  CollectionSheet,
  'centerId' | 'meetingDate' | 'dueTotal' | 'collectedTotal'
> & {
  status: CollectionSheet['status'] | 'open';
  centerName?: string;
};

export const keyOfListed = ({centerId, meetingDate}: ListedSheet) =>
  sheetKey(centerId, meetingDate);

/** Today's meetings that have no sheet yet, in the order of their times. */
export function unstartedMeetings(book: Book, drafts: readonly SheetDraft[], today: IsoDate) {
  const begun = new Set(drafts.map(draft => draft.id));
  return book
    .all('center')
    .filter(center => meetingOn(book, center, today))
    .filter(({id}) => !begun.has(sheetKey(id, today)) && !sheetOn(book, id, today))
    .sort((a, b) => (a.meetingTime < b.meetingTime ? -1 : 1));
}

/** One for each center and date: refused and open ones first, then the rest, newest first. */
export function listSheets(
  book: Book,
  drafts: readonly SheetDraft[],
  leftOut: readonly LeftOutSheet[],
  {today, unsubmitted}: Required<PhoneFacts>,
  branch: Branch,
): ListedSheet[] {
  const open = [
    ...drafts.map(({centerId, centerName, date, rows}) => ({
      centerId,
      centerName,
      meetingDate: date,
      ...totalsOf(rows.map(row => checkRow(row, branch))),
    })),
    ...unstartedMeetings(book, drafts, today).map(({id}) => ({
      centerId: id,
      meetingDate: today,
      dueTotal: dueToday(book, id, today, unsubmitted),
      collectedTotal: 0,
    })),
  ].map((sheet): ListedSheet => ({...sheet, status: 'open'}));
  const openKeys = new Set(open.map(keyOfListed));
  const submitted = book
    .all('collectionSheet')
    .filter(sheet => !openKeys.has(keyOfListed(sheet)))
    .sort((a, b) => Number(a.meetingDate < b.meetingDate) - Number(a.meetingDate > b.meetingDate));
  const unposted = leftOut.map(({centerId, meetingDate, rows, save}): ListedSheet => {
    const centerName = save.pending.subject.name;
    return {centerId, centerName, meetingDate, ...totalsOf(rows), status: 'submitted'};
  });
  const unpostedKeys = new Set(unposted.map(keyOfListed));
  return [
    ...unposted,
    ...open.filter(sheet => !unpostedKeys.has(keyOfListed(sheet))),
    ...submitted,
  ];
}
