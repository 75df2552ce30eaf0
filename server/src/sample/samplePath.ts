import type {Branch} from '@field/core/branch/branch';
import {createRandom} from '@field/core/testing/random';
import {TRACKING, type TrackPoint} from '@field/core/paths/tracks';
import {DAY_MS, dayOf, startOfDay} from '@field/core/values/dates';
import type {Database} from '../store/database';
import {selectRecords} from '../store/records';
import {savePoints} from '../tracks/dayPaths';
import {SampleAuthor, seededIds} from './author';
import {VISIT_NOTES} from './names';
import {near} from './people';

const HOMES = 4;
const POINTS_PER_LEG = 15;
/** About 20 m to either side of the straight way. */
const WANDER_DEGREES = 0.0004;

type Walker = {branch: Branch; officerId: string; now: number; seed: number};

/** A round from one of the officer's centers to a few homes, with a visit at each, ending now. */
async function addRound(database: Database, {branch, officerId, now, seed}: Walker) {
  const {db} = database;
  const random = createRandom(seed);
  const centers = await selectRecords(db, branch.id, 'center', 'officerId', [officerId]);
  const center = centers.find(({lat}) => lat !== undefined);
  if (center?.lat === undefined || center.lng === undefined) return;
  const clients = await selectRecords(db, branch.id, 'client', 'centerId', [center.id]);
  const ids = clients.map(({id}) => id);
  const homes = (await selectRecords(db, branch.id, 'address', 'clientId', ids))
    .flatMap(({clientId, lat, lng, isPrimary}) =>
      isPrimary && lat && lng ? {clientId, lat, lng} : [],
    )
    .slice(0, HOMES)
    .sort((a, b) => a.lng - b.lng);

  const dayDate = dayOf(now, branch.timeZone);
  const steps = HOMES * POINTS_PER_LEG;
  const stepMs = Math.min(TRACKING.everyMs, (now - startOfDay(dayDate, branch.timeZone)) / steps);
  const caller = {id: officerId, role: 'officer', branchId: branch.id, active: true} as const;
  const author = new SampleAuthor(database, caller, random);
  const newId = seededIds(random);
  const points: TrackPoint[] = [];
  const timeSoFar = () => Math.ceil(now - (steps - points.length) * stepMs);
  let from = {lat: center.lat, lng: center.lng};
  for (const home of homes) {
    for (let step = 1; step <= POINTS_PER_LEG; step++) {
      const along = (axis: 'lat' | 'lng') =>
        from[axis] + ((home[axis] - from[axis]) * step) / POINTS_PER_LEG;
      const place = near({lat: along('lat'), lng: along('lng')}, WANDER_DEGREES, random);
      points.push({id: newId(), dayDate, ...place, accuracyM: random.int(5, 25), at: timeSoFar()});
    }
    const note = random.pick(VISIT_NOTES);
    author.startUnit().create('visit', {...home, purpose: 'followUp', at: timeSoFar(), note});
    from = home;
  }
  await author.push(now);
  await savePoints(db, caller, points);
}

/** Today's path is the colleague's, so that the first officer's Start Day begins from nothing. */
export async function addSamplePaths(
  database: Database,
  branch: Branch,
  [first, colleague]: {id: string}[],
  now: number,
) {
  if (first) await addRound(database, {branch, officerId: first.id, now: now - DAY_MS, seed: 1001});
  if (colleague) await addRound(database, {branch, officerId: colleague.id, now, seed: 1002});
}
