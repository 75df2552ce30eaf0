import {z} from 'zod';
import {recordSchemaOf} from '../protocol/sync';
import {dateField, idField, instantField, pinFields} from '../records/fields';
import {metersBetween, type Point} from '../values/geo';

export const TRACKING = {everyMs: 60_000, everyMeters: 50, worstAccuracyM: 100, perBatch: 1000};

export const trackPointSchema = z.object({
  id: idField,
  /** Points are always the sender's own. */
  officerId: idField.optional(),
  dayDate: dateField,
  lat: pinFields.lat.unwrap(),
  lng: pinFields.lng.unwrap(),
  accuracyM: pinFields.accuracyM.unwrap(),
  at: instantField,
  /** When Start Day was tapped. Points of different starts are never joined. */
  startedAt: instantField.optional(),
});

export type TrackPoint = z.output<typeof trackPointSchema>;

export const dayPathSchema = z.object({
  points: z.array(trackPointSchema),
  visits: z.array(recordSchemaOf('visit')),
  distanceKm: z.number(),
});

/** One officer's day, in order of time. */
export type DayPath = z.output<typeof dayPathSchema>;

type Position = Point & {accuracyM: number; at: number};

export const isAccurate = ({accuracyM}: Position) => accuracyM <= TRACKING.worstAccuracyM;

/** A point every 60 s or 50 m, and none worse than 100 m. */
export const isWorthKeeping = (position: Position, lastKept?: Position): boolean =>
  isAccurate(position) &&
  (!lastKept ||
    Math.abs(position.at - lastKept.at) >= TRACKING.everyMs ||
    metersBetween(lastKept, position) >= TRACKING.everyMeters);

export const byTime = (a: {at: number}, b: {at: number}) => a.at - b.at;
