import type {Book} from '@field/core/records/book';
import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import type {CollectionSheet} from '@field/core/collections/collectionSheet';
import {sheetOn} from '@field/core/collections/pastMeetings';
import type {LeftOut} from '../store/leftOut';

/** Submitted sheets whose cash no balance counts, unless another phone has entered that meeting. */
export function leftOutSheets(saves: readonly LeftOut[], book: Book) {
  return saves.flatMap(save => {
    const [first, ...others] = save.pending.changes;
    if (first?.entity !== 'collectionSheet') return [];
    const {centerId, meetingDate} = first.payload as CollectionSheet;
    const rows = others
      .filter(({entity}) => entity === 'collectionEntry')
      .map(({payload}) => ({...(payload as CollectionEntry), date: meetingDate}));
    return sheetOn(book, centerId, meetingDate) ? [] : {centerId, meetingDate, rows, save};
  });
}

export type LeftOutSheet = ReturnType<typeof leftOutSheets>[number];
