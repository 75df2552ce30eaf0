import {openCentersOf} from '@field/core/centers/assignment';
import type {OfficerSummary} from '@field/core/protocol/signIn';
import type {Book} from '@field/core/records/book';
import {DAY_MS} from '@field/core/values/dates';

/** Whether an officer who has centers to serve has not synced for a day. */
export const isSyncOverdue = (
  {id, active, lastSyncAt = 0}: OfficerSummary,
  book: Book,
  now: number,
) => active && now - lastSyncAt > DAY_MS && openCentersOf(book, id).length > 0;
