import {DAY_MS} from '@field/core/values/dates';
import {z} from 'zod';

export const clockSchema = z.object({
  /** The server's clock minus the phone's, at the last contact. */
  offset: z.number(),
  /** The latest time that the app has believed. Setting the phone's clock cannot move it back. */
  highWater: z.number(),
  /** The last reading of the phone's clock plus `offset`. */
  lastSeen: z.number(),
  /** How often the clock has been set back since it was last right. */
  setBacks: z.number().optional(),
  /** The offset that holds instead, if it was misjudged whether a wrong clock has been put right. */
  otherOffset: z.number().optional(),
  /** Time that the officer says has not passed. The session counts it all the same. */
  disputedMs: z.number().optional(),
});

export type ClockRecord = z.output<typeof clockSchema>;

export const UNSET_CLOCK: ClockRecord = {offset: 0, highWater: 0, lastSeen: 0};

/** Less than this is a slow reply or an ordinary adjustment. */
const TOLERANCE_MS = 10 * 60_000;
/** A clock that is already wrong is not adjusted by more than this. */
const SET_BACK_MS = 5000;
/** A longer leap is a clock being set, and not time passing. */
const LEAP_MS = 365 * DAY_MS;
/** A smaller offset is not worth telling from ordinary adjustments. */
const WRONG_FROM_MS = 3 * TOLERANCE_MS;
/** An app in daily use is seldom closed for longer. */
const USUAL_PAUSE_MS = 1.5 * DAY_MS;

export const setByServer = (serverTime: number, phoneTime: number): ClockRecord => ({
  offset: serverTime - phoneTime,
  highWater: serverTime,
  lastSeen: serverTime,
});

export const isBehind = ({highWater, lastSeen}: ClockRecord) => lastSeen < highWater - TOLERANCE_MS;

/** A clock that was set back is not believed, so that ages and dates stay near the truth. */
export const timeBy = (clock: ClockRecord) => (isBehind(clock) ? clock.highWater : clock.lastSeen);

/**
 * How late it is for the session's seven days. Setting the clock back hides the time for which the
 * app was closed. Once may be a pulled battery; each repeat counts as a day.
 */
export const sessionTimeBy = ({highWater, setBacks = 0, disputedMs = 0}: ClockRecord) =>
  highWater + disputedMs + Math.max(0, setBacks - 1) * DAY_MS;

/**
 * Whether a clock that was wrong at the last contact has been put right, which voids its offset.
 * While the app is closed, that can look just like time passing, so the other offset is kept too.
 * Neither ever gives a time before `highWater`.
 */
function offsetsAt(
  clock: ClockRecord,
  phoneTime: number,
): Pick<ClockRecord, 'offset' | 'otherOffset'> {
  const {offset, otherOffset, highWater, lastSeen} = clock;
  const pauseIfRight = phoneTime - highWater;
  const pauseIfWrong = pauseIfRight + offset;
  const hasJumped = Math.abs(phoneTime + offset - lastSeen) > TOLERANCE_MS;
  const mayBeRight = Math.abs(offset) > WRONG_FROM_MS && pauseIfRight >= -TOLERANCE_MS;
  if (!hasJumped || !mayBeRight) return {offset, otherOffset};

  const isUsualPause = pauseIfRight < Math.min(Math.abs(offset), USUAL_PAUSE_MS);
  const isSurelyRight =
    pauseIfRight <= TOLERANCE_MS ||
    (isUsualPause && pauseIfWrong < -TOLERANCE_MS) ||
    (Math.abs(pauseIfWrong) > LEAP_MS && pauseIfRight < LEAP_MS);
  if (isSurelyRight) return {offset: 0};
  return isUsualPause ? {offset: 0, otherOffset: offset} : {offset, otherOffset: 0};
}

export const otherTimeMsBy = (clock: ClockRecord) =>
  clock.otherOffset === undefined
    ? undefined
    : clock.lastSeen - clock.offset + clock.otherOffset - timeBy(clock);

/** The officer's answer mends the date, and never gives the session more time. */
export function settleDoubt(
  {otherOffset, ...clock}: ClockRecord,
  choice: 'shown' | 'other',
): ClockRecord {
  if (choice === 'shown' || otherOffset === undefined) return clock;
  const time = clock.lastSeen - clock.offset + otherOffset;
  const disputedMs = Math.max(0, sessionTimeBy(clock) - time);
  return {offset: otherOffset, highWater: time, lastSeen: time, disputedMs};
}

/** Takes in a reading of the phone's clock. While that is set back, its ticks still count. */
export function advance(clock: ClockRecord, phoneTime: number): ClockRecord {
  const {highWater, disputedMs} = clock;
  const offsets = offsetsAt(clock, phoneTime);
  const next = {highWater, disputedMs, ...offsets, lastSeen: phoneTime + offsets.offset};
  if (!isBehind(next)) return {...next, highWater: Math.max(highWater, next.lastSeen)};
  const step = next.lastSeen - clock.lastSeen;
  const isSetBack = step < -SET_BACK_MS;
  return {
    ...next,
    highWater: highWater + (step > 0 && step < LEAP_MS ? step : 0),
    setBacks: (clock.setBacks ?? 0) + (isSetBack ? 1 : 0),
  };
}
