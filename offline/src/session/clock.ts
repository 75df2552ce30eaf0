import {DAY_MS} from '@field/core/values/dates';

export type ClockRecord = {
  /** The server's clock minus the phone's, at the last contact. */
  offset: number;
  /** A time that has surely come. Only the server can move it back. */
  highWater: number;
  /** The last reading of the phone's clock plus `offset`. */
  lastSeen: number;
  /** How often the clock has been set back since it was last right. */
  setBacks?: number;
};

export const UNSET_CLOCK: ClockRecord = {offset: 0, highWater: 0, lastSeen: 0};

/** Less than this is a slow reply or an ordinary adjustment. */
const TOLERANCE_MS = 10 * 60_000;
/** A clock that is already wrong is not adjusted by more than this. */
const SET_BACK_MS = 5000;
/** A longer leap is a clock being set, and not time passing. */
const LEAP_MS = 365 * DAY_MS;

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
export const sessionTimeBy = ({highWater, setBacks = 0}: ClockRecord) =>
  highWater + Math.max(0, setBacks - 1) * DAY_MS;

/** Takes in a reading of the phone's clock. While that is set back, its ticks still count. */
export function advance(clock: ClockRecord, phoneTime: number): ClockRecord {
  const distance = (time: number) => Math.abs(time - clock.highWater);
  // An offset learned while the phone said 1970 is void once its clock has been put right.
  const isMended = distance(phoneTime + clock.offset) > LEAP_MS && distance(phoneTime) < LEAP_MS;
  const offset = isMended ? 0 : clock.offset;
  const next = {highWater: clock.highWater, offset, lastSeen: phoneTime + offset};
  if (!isBehind(next)) return {...next, highWater: Math.max(clock.highWater, next.lastSeen)};
  const step = next.lastSeen - clock.lastSeen;
  const isSetBack = step < -SET_BACK_MS;
  return {
    ...next,
    highWater: clock.highWater + (step > 0 && step < LEAP_MS ? step : 0),
    setBacks: (clock.setBacks ?? 0) + (isSetBack ? 1 : 0),
  };
}
