import {DAY_MS} from '@field/core/values/dates';

export type ClockRecord = {
  /** The server's clock minus the phone's, at the last contact. */
  offset: number;
  /** A time that has surely come. Only the server can move it back. */
  highWater: number;
  /** The last reading of the phone's clock plus `offset`. */
  lastSeen: number;
};

export const UNSET_CLOCK: ClockRecord = {offset: 0, highWater: 0, lastSeen: 0};

/** Less than this is a slow reply or an ordinary adjustment. */
const TOLERANCE_MS = 10 * 60_000;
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

/** Takes in a reading of the phone's clock. While that is set back, its ticks still count. */
export function advance(clock: ClockRecord, phoneTime: number): ClockRecord {
  const distance = (time: number) => Math.abs(time - clock.highWater);
  // An offset learned while the phone said 1970 is void once its clock has been put right.
  const isMended = distance(phoneTime + clock.offset) > LEAP_MS && distance(phoneTime) < LEAP_MS;
  const offset = isMended ? 0 : clock.offset;
  const next = {...clock, offset, lastSeen: phoneTime + offset};
  if (!isBehind(next)) return {...next, highWater: Math.max(clock.highWater, next.lastSeen)};
  const step = next.lastSeen - clock.lastSeen;
  return step > 0 && step < LEAP_MS ? {...next, highWater: clock.highWater + step} : next;
}
