import {dateField} from '@field/core/records/fields';
import {isWorthKeeping, trackPointSchema} from '@field/core/paths/tracks';
import {type IsoDate, nextMidnight} from '@field/core/values/dates';
import type {Point} from '@field/core/values/geo';
import {z} from 'zod';
import type {Api} from '../http/api';
import {LinkError} from '../http/linkError';
import {defineLocalTable} from '../store/localTables';
import type {Outcome, Store} from '../store/store';
import type {Syncer} from '../sync/syncer';
import {chunkTable, sendPoints, todayIn, withPoint} from './points';

/** It exists from Start Day to Stop Day, so a launch after a kill knows to go on. */
export type WorkingDay = {id: string; date: IsoDate; startedAt: number};

const CURRENT = 'current';
const dayTable = defineLocalTable<WorkingDay>(
  'workingDay',
  z.object({id: z.string(), date: dateField, startedAt: z.number()}),
);

export const workingDayIn = (store: Store) => store.localTables.get(dayTable, CURRENT);

type Fix = Point & {accuracyM: number};

export type TrackerOptions = {
  store: Store;
  syncer: Pick<Syncer, 'status' | 'sync' | 'subscribe'>;
  api: Pick<Api, 'post'>;
  /** Turns on the positions and the notification, and returns the way to turn both off. */
  follow(onFix: (fix: Fix) => void): () => void;
  onUnexpected(error: unknown): void;
};

/** Records the path between Start Day and Stop Day, and sends it after each sync. */
export class Tracker {
  private stopFollowing?: () => void;
  private midnight?: ReturnType<typeof setTimeout>;
  private openChunkId = '';
  private isSending = false;
  private isOpen = false;

  constructor(private readonly options: TrackerOptions) {}

  /** Goes on with a day that was started before. Returns the way to let go without ending it. */
  open(): () => void {
    const stopSending = this.options.syncer.subscribe(() => {
      this.stopIfRevoked();
      void this.sendIfLinked();
    });
    this.isOpen = true;
    void this.check();
    return () => {
      this.isOpen = false;
      stopSending();
      this.release();
    };
  }

  async startDay(): Promise<Outcome> {
    const {store} = this.options;
    const day = {id: CURRENT, date: todayIn(store), startedAt: store.now()};
    const outcome = await store.save([dayTable.put(day)]);
    this.openChunkId = '';
    await this.check();
    return outcome;
  }

  async stopDay(): Promise<Outcome> {
    const {store, syncer} = this.options;
    if (!workingDayIn(store)) return {ok: true, recordIds: []};
    this.release();
    const outcome = await store.save([dayTable.remove(CURRENT)]);
    void syncer.sync();
    return outcome;
  }

  /** Timers sleep with the phone, so this runs on every fix, launch and return to view as well. */
  check = async (): Promise<void> => {
    const {store, follow} = this.options;
    const day = workingDayIn(store);
    if (!day || !this.isOpen) return;
    if (day.date !== todayIn(store)) return void (await this.stopDay());
    this.stopFollowing ??= follow(fix => void this.take(fix));
    clearTimeout(this.midnight);
    const now = store.now();
    this.midnight = setTimeout(this.check, nextMidnight(now, store.owner.branch.timeZone) - now);
  };

  private release() {
    clearTimeout(this.midnight);
    this.stopFollowing?.();
    this.stopFollowing = undefined;
  }

  private async take({lat, lng, accuracyM}: Fix) {
    const {store} = this.options;
    if (!this.stopFollowing) return;
    const [day, dayDate] = [workingDayIn(store), todayIn(store)];
    if (day?.date !== dayDate) return this.check();
    const position = {lat, lng, accuracyM, at: store.now(), startedAt: day.startedAt};
    const open = () => store.localTables.get(chunkTable, this.openChunkId);
    const isWanted = () => isWorthKeeping(position, open()?.points.at(-1));
    if (!isWanted()) return;
    await store.save(newId => {
      // One impossible fix must not get its whole batch refused.
      const {data: point} = trackPointSchema.safeParse({...position, id: newId(), dayDate});
      // An earlier fix may have been stored while this one waited its turn.
      if (!point || !isWanted()) return [];
      const chunk = withPoint(open(), point);
      this.openChunkId = chunk.id;
      return [chunkTable.put(chunk)];
    });
  }

  /** The officer can no longer reach Stop Day. */
  private stopIfRevoked() {
    const {phase, trouble} = this.options.syncer.status;
    if (this.stopFollowing && phase === 'idle' && trouble === 'revoked') void this.stopDay();
  }

  private async sendIfLinked() {
    const {store, syncer, api, onUnexpected} = this.options;
    const {phase, trouble} = syncer.status;
    // A deactivated officer's phone may still hand in her path.
    if (phase !== 'idle' || (trouble && trouble !== 'revoked') || this.isSending) return;
    this.isSending = true;
    await sendPoints(store, api).catch(error => error instanceof LinkError || onUnexpected(error));
    this.isSending = false;
  }
}
