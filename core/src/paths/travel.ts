import {maxBy} from 'es-toolkit/array/maxBy';
import {metersBetween, pathKm, type Point} from '../values/geo';
import {groupBy} from '../values/groupBy';
import {TRACKING, type TrackPoint} from './tracks';

type Fix = Pick<TrackPoint, 'lat' | 'lng' | 'accuracyM' | 'at' | 'startedAt'>;

/** 180 km/h. */
const FASTEST_M_PER_MS = 0.05;
/** A phone times a fix on arrival, so fixes that it was slow to take seem closer in time than they were. */
const LEAST_INTERVAL_MS = 10_000;
/** In accuracies. One fix in three lies outside the accuracy that it states, and next to none this far. */
const WIDEST_SCATTER = 3;
const SHORTEST_STAY_MS = 3 * 60_000;
const INTERVALS_IN_A_PAUSE = 5;
/** Keeps the work linear, however scattered the points are. */
const RUNS_TRIED = 5;

function splitWhere(fixes: readonly Fix[], isBreak: (before: Fix, after: Fix) => boolean) {
  const runs: Fix[][] = [];
  fixes.forEach((fix, index) => {
    const before = fixes[index - 1];
    if (!before || isBreak(before, fix)) runs.push([]);
    runs.at(-1)?.push(fix);
  });
  return runs;
}

/** Where points do not say when their day was started, an unusual silence is taken for Stop Day. */
function splitAtPauses(fixes: readonly Fix[]) {
  const intervals = fixes.slice(1).map((fix, index) => fix.at - (fixes[index] ?? fix).at);
  const median = intervals.sort((a, b) => a - b)[Math.floor((intervals.length - 1) / 2)] ?? 0;
  const pauseMs = INTERVALS_IN_A_PAUSE * Math.max(median, TRACKING.everyMs);
  return splitWhere(fixes, (before, after) => after.at - before.at > pauseMs);
}

const isReachable = (a: Fix, b: Fix) =>
  metersBetween(a, b) - a.accuracyM - b.accuracyM <=
  FASTEST_M_PER_MS * Math.max(Math.abs(b.at - a.at), LEAST_INTERVAL_MS);

function reachableFromFirst(fixes: readonly Fix[]) {
  const kept: Fix[] = [];
  for (const fix of fixes) {
    const last = kept.at(-1);
    if (!last || isReachable(last, fix)) kept.push(fix);
  }
  return kept;
}

/** The first fix can be the false one, so the longest runs are each extended both ways. */
function withoutImpossible(fixes: readonly Fix[]): Fix[] {
  const readings = splitWhere(fixes, (a, b) => !isReachable(a, b))
    .sort((a, b) => b.length - a.length)
    .slice(0, RUNS_TRIED)
    .map(run => {
      const start = fixes.findIndex(fix => fix === run[0]);
      const earlier = reachableFromFirst(fixes.slice(0, start + 1).reverse()).slice(1);
      return earlier.reverse().concat(reachableFromFirst(fixes.slice(start)));
    });
  // A receiver that has no position reports 0, 0, and may do so for long.
  return maxBy(readings, kept => kept.filter(({lat, lng}) => lat !== 0 || lng !== 0).length) ?? [];
}

/** Fixes that stay around one place for minutes become that place. */
function withoutScatter(fixes: readonly Fix[]): Point[] {
  const clusters: {middle: Point; from: number; to: number; members: Fix[]}[] = [];
  for (const fix of fixes) {
    const open = clusters.at(-1);
    const scatterM = Math.min(WIDEST_SCATTER * fix.accuracyM, fix.accuracyM + TRACKING.everyMeters);
    if (open && metersBetween(open.middle, fix) <= scatterM) {
      const [{lat, lng}, count] = [open.middle, open.members.push(fix)];
      open.middle = {lat: lat + (fix.lat - lat) / count, lng: lng + (fix.lng - lng) / count};
      open.to = fix.at;
    } else {
      clusters.push({middle: fix, from: fix.at, to: fix.at, members: [fix]});
    }
  }
  return clusters.flatMap(({middle, from, to, members}) =>
    to - from >= SHORTEST_STAY_MS ? [middle] : members,
  );
}

/**
 * What is drawn and counted of a day's points, which are in order of time: one line from each Start
 * Day to its Stop Day, without impossible fixes and without the scatter of standing still.
 */
export function travelOf(points: readonly Fix[]) {
  const lines = [...groupBy(points, point => point.startedAt)]
    .flatMap(([startedAt, fixes]) => {
      const possible = withoutImpossible(fixes);
      return startedAt === undefined ? splitAtPauses(possible) : [possible];
    })
    .map(withoutScatter);
  return {lines, km: lines.reduce((km, line) => km + pathKm(line), 0)};
}
