import fc from 'fast-check';
import {travelOf} from './travel';

const METERS_PER_DEGREE = 111_195;
const GAYA = {lat: 24.79, lng: 85};

const fix = (minute: number, north: number, east = 0, more = {}) => ({
  lat: GAYA.lat + north / METERS_PER_DEGREE,
  lng: GAYA.lng + east / METERS_PER_DEGREE / Math.cos((GAYA.lat * Math.PI) / 180),
  accuracyM: 15,
  at: minute * 60_000,
  ...more,
});
const nowhere = (minute: number) => ({...fix(minute, 0), lat: 0, lng: 0});
/** 1 km due north in ten minutes. */
const walk = (minute: number, north: number, more = {}) =>
  Array.from({length: 11}, (_, step) => fix(minute + step, north + step * 100, 0, more));

function measured(points) {
  const {lines, km} = travelOf(points);
  return {km: Number(km.toFixed(2)), lines: lines.map(line => line.length)};
}

test('no points make no line', () => expect(measured([])).toEqual({km: 0, lines: []}));

describe('between Stop Day and Start Day', () => {
  test('nothing is drawn or counted, however short the stop', () => {
    const points = [...walk(0, 0, {startedAt: 1}), ...walk(11, 2000, {startedAt: 2})];
    expect(measured(points)).toEqual({km: 2, lines: [11, 11]});
  });

  test('a silence within one start is bridged', () => {
    const points = [...walk(0, 0, {startedAt: 1}), ...walk(40, 11_000, {startedAt: 1})];
    expect(measured(points)).toEqual({km: 12, lines: [22]});
  });

  test('points that name no start are split at a silence of over five minutes', () => {
    expect(measured([...walk(0, 0), fix(16, 11_000)])).toEqual({km: 1, lines: [11, 1]});
    expect(measured([...walk(0, 0), fix(15, 11_000)])).toEqual({km: 11, lines: [12]});
  });

  test('a script that sends a point every quarter of an hour has one line', () => {
    const points = [0, 1, 2, 3].map(step => fix(step * 15, step * 1000));
    expect(measured(points)).toEqual({km: 3, lines: [4]});
  });
});

test('an hour of standing still adds nothing to a walk', () => {
  const offset = fc.integer({min: -15, max: 15});
  const hour = fc.array(fc.tuple(offset, offset), {minLength: 60, maxLength: 60});
  fc.assert(
    fc.property(hour, scatter => {
      const standing = scatter.map(([north, east], minute) => fix(11 + minute, 1000 + north, east));
      expect(measured(standing).km).toBe(0);
      expect(measured([...walk(0, 0), ...standing, ...walk(71, 1000)]).km).toBeCloseTo(2, 1);
    }),
    {seed: 1, numRuns: 50},
  );
});

test('steps shorter than the accuracy still add up', () => {
  const stroll = Array.from({length: 101}, (_, step) => fix(step, step * 10));
  expect(measured(stroll).km).toBeGreaterThan(0.9);
});

test.each([
  ['between two', [fix(0, 0), nowhere(1), fix(2, 100)]],
  ['first', [nowhere(0), fix(1, 0), fix(2, 100)]],
  ['last', [fix(0, 0), fix(1, 100), nowhere(2)]],
  ['repeated', [fix(0, 0), nowhere(1), nowhere(2), nowhere(3), fix(4, 100)]],
  ['alone after a silence', [fix(0, 0), fix(1, 100), nowhere(60)]],
  ['in the next town', [fix(0, 0), fix(1, 4000), fix(2, 100)]],
  ["yesterday's", [fix(0, 20_000), fix(1, 0), fix(2, 100)]],
])('an impossible fix that is %s is left out', (_place, points) => {
  expect(measured(points)).toEqual({km: 0.1, lines: [2]});
});

test('a train at 150 km/h is counted', () => {
  expect(measured([0, 1, 2].map(minute => fix(minute, minute * 2500))).km).toBe(5);
});
