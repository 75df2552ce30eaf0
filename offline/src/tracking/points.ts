import {byTime, TRACKING, type TrackPoint} from '@field/core/tracks';
import {dayOf, type IsoDate} from '@field/core/values/dates';
import type {Api} from '../http/api';
import {inRuns} from '../store/disk';
import {defineShelf, type ShelfWrite} from '../store/shelves';
import type {Store} from '../store/store';

/** A new point rewrites only its own chunk, so it costs the same all day. */
export const POINTS_PER_CHUNK = 20;
const CHUNKS_PER_BATCH = TRACKING.perBatch / POINTS_PER_CHUNK;

/** The server has the first `sent` of its points. */
export type Chunk = {id: string; dayDate: IsoDate; points: TrackPoint[]; sent: number};

export const chunkShelf = defineShelf<Chunk>('track');

export const todayIn = ({now, owner}: Store) => dayOf(now(), owner.branch.timeZone);

export const pointsOn = (chunks: readonly Chunk[], date: IsoDate): TrackPoint[] =>
  chunks.flatMap(chunk => (chunk.dayDate === date ? chunk.points : [])).sort(byTime);

/** Adds the point to the open chunk, or starts the next. */
export function withPoint(open: Chunk | undefined, point: TrackPoint): Chunk {
  return open && open.dayDate === point.dayDate && open.points.length < POINTS_PER_CHUNK
    ? {...open, points: [...open.points, point]}
    : {id: point.id, dayDate: point.dayDate, points: [point], sent: 0};
}

const isSent = ({points, sent}: Chunk) => sent === points.length;

export const unsentCount = (chunks: readonly Chunk[]) =>
  chunks.reduce((count, {points, sent}) => count + points.length - sent, 0);

/** Sends what the server lacks. Today's points stay for the Path screen; older ones leave. */
export async function sendPoints(store: Store, api: Pick<Api, 'post'>): Promise<void> {
  const chunks = () => store.shelves.all(chunkShelf);
  const unsent = chunks().filter(chunk => !isSent(chunk));
  for (const batch of inRuns(unsent, CHUNKS_PER_BATCH)) {
    await api.post('/tracks', {points: batch.flatMap(({points, sent}) => points.slice(sent))});
    // The open chunk may have grown meanwhile.
    await store.save(() =>
      batch.flatMap(({id, points}): ShelfWrite | [] => {
        const current = store.shelves.get(chunkShelf, id);
        return current ? chunkShelf.put({...current, sent: points.length}) : [];
      }),
    );
  }
  const today = todayIn(store);
  for (const run of inRuns(chunks().filter(chunk => isSent(chunk) && chunk.dayDate < today))) {
    await store.save(run.map(({id}) => chunkShelf.remove(id)));
  }
}
