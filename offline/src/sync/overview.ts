import {meetingOn} from '@field/core/centers/calendar';
import type {Unsent} from '@field/core/protocol/phones';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {unsubmittedSheets} from '@field/core/collections/unpostedCash';
import {outlineOf} from '@field/core/review/heldChanges';
import {addDaysTo, type IsoDate} from '@field/core/values/dates';
import {sumAmounts} from '@field/core/values/money';
import {sheetDrafts} from '../lending/sheets';
import {isMergedSheet, isUnaccepted, isStuck} from '../store/pendingChange';
import type {PullState} from '../store/confirmed';
import type {Store} from '../store/store';
import {chunkTable, unsentCount} from '../tracking/points';
import {isUnsent, type Upload, uploadTable} from '../uploads/uploads';
import type {SyncStatus} from './syncer';

type ServerLacks = {
  /** Stuck ones included. */
  saves: number;
  stuckChanges: number;
  /** Failed ones included. */
  files: number;
  failedFiles: number;
  trackPoints: number;
  unsubmittedSheets: number;
};

type PhoneLacks = {
  /**
   * The download that has not finished.
   * - `centers`: some of the officer's centers have yet to arrive.
   * - `afresh`: everything comes again, and the former records are shown meanwhile.
   * - `changes`: every center is here, but not all that has changed in them.
   */
  download?: 'centers' | 'afresh' | 'changes';
  centersDone: number;
  centersTotal: number;
  /** The centers at which the officer can work offline. `none` too when there are no centers. */
  readyCenters: 'all' | 'today' | 'none';
};

/** All that a screen may say about sync. Its values are plain, so two are compared key by key. */
export type SyncOverview = ServerLacks &
  PhoneLacks & {
    /**
     * - `behind`: the server or the phone is known to lack something.
     * - `checking`: nothing is known to be lacking, and a sync is finding out.
     * - `unconfirmed`: nothing is known to be lacking, but the last sync did not get through, or
     *   a restored server still awaits other phones.
     */
    verdict: 'synced' | 'behind' | 'checking' | 'unconfirmed';
    pendingChanges: number;
    lastSyncAt?: number;
  };

/** The saves, files and sheets that the server does not have. */
function unsentWorkOf({pendingChanges, localTables, pullState: {epoch}, owner}: Store) {
  // After a restore, a file counts until its record has been pulled again.
  const isLacking = (upload: Upload) =>
    isUnsent(upload) || (upload.state === 'uploaded' && upload.epoch !== epoch);
  return {
    saves: pendingChanges.filter(isUnaccepted),
    files: localTables.all(uploadTable).filter(isLacking),
    sheets: unsubmittedSheets(localTables.all(sheetDrafts), owner.branch),
  };
}

function serverLacks(store: Store): ServerLacks {
  const {saves, files, sheets} = unsentWorkOf(store);
  return {
    saves: saves.length,
    stuckChanges: store.pendingChanges.filter(isStuck).length,
    files: files.length,
    failedFiles: files.filter(({state}) => state === 'failed').length,
    trackPoints: unsentCount(store.localTables.all(chunkTable), store.pullState.epoch),
    unsubmittedSheets: sheets.length,
  };
}

/** What a pull tells the server, for the administrator. */
export function unsentOf(store: Store): Unsent {
  const {saves, files, sheets} = unsentWorkOf(store);
  const queued = saves.filter(save => !isMergedSheet(save)).map(({changes}) => outlineOf(changes));
  return {
    unsentChanges: saves.length || undefined,
    unsentFiles: files.length || undefined,
    unsentSheets: sheets.length || undefined,
    unsentCash:
      sumAmounts([...sheets, ...queued].map(each => Math.max(0, each?.cash ?? 0))) || undefined,
  };
}

function downloadOf({
  lastSyncAt,
  staleBefore,
  progress,
  hasMore,
}: PullState): PhoneLacks['download'] {
  if (lastSyncAt === undefined) return 'centers';
  if (staleBefore !== undefined) return 'afresh';
  if (progress && progress.done < progress.total) return 'centers';
  return hasMore ? 'changes' : undefined;
}

function readyCentersOf({pullState, book}: Store, today: IsoDate): PhoneLacks['readyCenters'] {
  const {progress, lastSyncAt, historyFrom} = pullState;
  const centers = book.all('center').filter(({closed}) => !closed);
  const hasAll = progress ? progress.done === progress.total : lastSyncAt !== undefined;
  if (hasAll && centers.length > 0) return 'all';
  // `todayReady` speaks of the server's date when it sent the page.
  const pulledOn = historyFrom && addDaysTo(historyFrom, POSTING_DAYS);
  const hasTodays = progress?.todayReady && pulledOn === today;
  return hasTodays && centers.some(center => meetingOn(book, center, today)) ? 'today' : 'none';
}

export function overviewOf(
  store: Store,
  {phase, trouble}: SyncStatus,
  today: IsoDate,
): SyncOverview {
  const {pullState} = store;
  const unsent = serverLacks(store);
  const pendingChanges = unsent.saves + unsent.files;
  const download = downloadOf(pullState);

  function verdict(): SyncOverview['verdict'] {
    if (download || pendingChanges + unsent.trackPoints + unsent.unsubmittedSheets > 0)
      return 'behind';
    if (trouble || store.recovery.isRecovering) return 'unconfirmed';
    const awaitsPull = store.pendingChanges.some(({state}) => state === 'accepted');
    return awaitsPull || phase !== 'idle' ? 'checking' : 'synced';
  }

  return {
    ...unsent,
    pendingChanges,
    download,
    centersDone: pullState.progress?.done ?? 0,
    centersTotal: pullState.progress?.total ?? 0,
    readyCenters: readyCentersOf(store, today),
    lastSyncAt: pullState.lastSyncAt,
    verdict: verdict(),
  };
}
