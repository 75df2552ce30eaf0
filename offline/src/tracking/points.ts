import {dateField} from '@field/core/records/fields';
import {byTime, TRACKING, type TrackPoint, trackPointSchema} from '@field/core/paths/tracks';
import {DAY_MS, dayOf, type IsoDate} from '@field/core/values/dates';
import {z} from 'zod';
import type {Api} from '../http/api';
import {inRuns} from '../store/disk';
import {defineLocalTable, type LocalWrite} from '../store/localTables';
import type {Store} from '../store/store';

/** A new point rewrites only its own chunk, so it costs the same all day. */
export const POINTS_PER_CHUNK = 20;
const CHUNKS_PER_BATCH = TRACKING.perBatch / POINTS_PER_CHUNK;

/** Long enough for a nightly backup to hold them, and short because local tables are in memory. */
export const KEEP_SENT_DAYS = 3;

const chunkSchema = z.object({
  id: z.string(),
  dayDate: dateField,
  points: z.array(trackPointSchema),
  /** The server has this many of its points, unless it has been restored since `lastSent`. */
  sent: z.int(),
  lastSent: z.object({at: z.number(), epoch: z.string().optional()}).optional(),
});

export type Chunk = z.output<typeof chunkSchema>;

export const chunkTable = defineLocalTable('track', chunkSchema);

export const todayIn = ({now, owner}: Store) => dayOf(now(), owner.branch.timeZone);

export const pointsOn = (chunks: readonly Chunk[], date: IsoDate): TrackPoint[] =>
  chunks.flatMap(chunk => (chunk.dayDate === date ? chunk.points : [])).sort(byTime);

/** Adds the point to the open chunk, or starts the next. */
export function withPoint(open: Chunk | undefined, point: TrackPoint): Chunk {
  return open && open.dayDate === point.dayDate && open.points.length < POINTS_PER_CHUNK
    ? {...open, points: [...open.points, point]}
    : {id: point.id, dayDate: point.dayDate, points: [point], sent: 0};
}

const unsentIn = ({points, sent, lastSent}: Chunk, epoch: string | undefined) =>
  points.slice(lastSent?.epoch === epoch ? sent : 0);

export const unsentCount = (chunks: readonly Chunk[], epoch: string | undefined) =>
  chunks.reduce((count, chunk) => count + unsentIn(chunk, epoch).length, 0);

/** Sends what the server lacks. Sent points stay a few days, in case it is restored from a backup. */
export async function sendPoints(store: Store, api: Pick<Api, 'post'>): Promise<void> {
  const chunks = () => store.localTables.all(chunkTable);
  const {epoch} = store.pullState;
  const unsentOf = (chunk: Chunk) => unsentIn(chunk, epoch);
  const unsent = chunks().filter(chunk => unsentOf(chunk).length > 0);
  const lastSent = {at: store.now(), epoch};
  for (const batch of inRuns(unsent, CHUNKS_PER_BATCH)) {
    await api.post('/tracks', {points: batch.flatMap(unsentOf)});
    // The open chunk may have grown meanwhile.
    await store.save(() =>
      batch.flatMap(({id, points}): LocalWrite | [] => {
        const current = store.localTables.get(chunkTable, id);
        return current ? chunkTable.put({...current, sent: points.length, lastSent}) : [];
      }),
    );
  }
  const isSafe = (chunk: Chunk) =>
    unsentOf(chunk).length === 0 &&
    (chunk.lastSent?.at ?? 0) < store.now() - KEEP_SENT_DAYS * DAY_MS;
  for (const run of inRuns(chunks().filter(isSafe))) {
    await store.save(run.map(({id}) => chunkTable.remove(id)));
  }
}
