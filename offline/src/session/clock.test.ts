import {DAY_MS} from '@field/core/values/dates';
import fc from 'fast-check';
import {
  advance,
  isBehind,
  otherTimeMsBy,
  sessionTimeBy,
  setByServer,
  settleDoubt,
  timeBy,
} from './clock';

const START = Date.UTC(2027, 2, 10);
const HOUR_MS = DAY_MS / 24;
const at = (hours: number) => START + hours * HOUR_MS;
const offBy = (hours: number) => setByServer(START, at(hours));
const SKEWS = [-720, -240, -72, -12, -5, 5, 12, 72, 240, 720];

test.each(SKEWS)('a clock that was off by %i hours is put right offline', skew => {
  for (const pause of [0, 0.02, 1, 4]) {
    const clock = advance(advance(offBy(skew), at(2 + skew)), at(2 + pause));
    expect([timeBy(clock), sessionTimeBy(clock), isBehind(clock)]).toEqual([
      at(2 + pause),
      at(2 + pause),
      false,
    ]);
  }
});

test.each(SKEWS)('a clock that stays off by %i hours keeps its offset in daily use', skew => {
  let clock = offBy(skew);
  for (let day = 1; day <= 8; day++) {
    clock = advance(clock, at(day * 24 + skew));
    expect(timeBy(clock)).toBe(at(day * 24));
  }
});

test('after any pause, put right or not, the true time is the one shown or the one offered', () => {
  const cases = fc.tuple(fc.integer({min: -800, max: 800}), fc.nat(200), fc.boolean());
  const holds = fc.property(cases, ([skew, pause, isPutRight]) => {
    // A fast clock that goes back by just the pause reads as if no time had passed.
    fc.pre(pause !== skew);
    const clock = advance(offBy(skew), at(isPutRight ? pause : pause + skew));
    const offered = timeBy(settleDoubt(clock, 'other'));
    expect([timeBy(clock), offered]).toContain(at(pause));
    expect(offered).toBe(timeBy(clock) + (otherTimeMsBy(clock) ?? 0));
  });
  fc.assert(holds, {seed: 1, numRuns: 500});
});

test('no setting of the clock, and no answer, takes back time that the session has seen', () => {
  const hours = fc.integer({min: -300, max: 300});
  const steps = fc.array(fc.oneof(hours, fc.constantFrom('shown', 'other')));
  const holds = fc.property(hours, steps, (skew, readings) => {
    let [clock, latest] = [offBy(skew), START];
    for (const step of readings) {
      clock = typeof step === 'number' ? advance(clock, at(step)) : settleDoubt(clock, step);
      latest = Math.max(latest, timeBy(clock));
      expect(sessionTimeBy(clock)).toBeGreaterThanOrEqual(latest);
    }
  });
  fc.assert(holds, {seed: 1, numRuns: 500});
});
