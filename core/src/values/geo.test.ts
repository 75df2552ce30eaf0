import fc from 'fast-check';
import {outcome} from '../testing/outcome';
import {compassDirection, metersBetween, parseCoordinates, pathKm, toTypedCoordinates} from './geo';

fc.configureGlobal({seed: 1, numRuns: 300});

const at = (lat, lng) => ({lat, lng});
const degrees = limit => fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(n => n / 1e6);
const anyPoint = fc.record({lat: degrees(90), lng: degrees(180)});

describe('distance', () => {
  it.each([
    [at(0, 0), at(1, 0), 111_195],
    [at(60, 0), at(60, 1), 55_597],
    [at(0, 179.5), at(0, -179.5), 111_195],
    [at(0, 0), at(0, 180), 20_015_114],
    [at(24.8, 85), at(24.8, 85), 0],
  ])('from %j to %j is %d m', (a, b, meters) => expect(metersBetween(a, b)).toBeCloseTo(meters, 0));

  it('sums a path', () => {
    expect(pathKm([at(0, 0), at(0.0045, 0), at(0, 0)])).toBeCloseTo(1, 2);
    expect([pathKm([]), pathKm([at(1, 1)])]).toEqual([0, 0]);
  });

  it('is never shorter by a detour', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, anyPoint, (a, b, c) => {
        expect(pathKm([a, b, c]) * 1000 + 1).toBeGreaterThan(metersBetween(a, c));
      }),
    );
  });
});

it.each([
  [1, -0.1, 'north'],
  [1, 1, 'northEast'],
  [0, 1, 'east'],
  [-1, 1, 'southEast'],
  [-1, -0.1, 'south'],
  [-1, -1, 'southWest'],
  [0, -1, 'west'],
  [1, -1, 'northWest'],
])('%d north and %d east is %s', (lat, lng, direction) => {
  expect(compassDirection(at(0, 0), at(lat, lng))).toBe(direction);
});

describe('parseCoordinates', () => {
  it.each([
    '24.5, -85.25',
    '24.5,-85.25',
    '24.5 −85.25',
    '(24.5; -85.25)',
    '24,5 -85,25',
    '24,5, -85,25',
    '24,5,-85,25',
    '24.5N 85.25W',
    '24.5° n, 85.25° w',
    'N 24.5, W 85.25',
    '85.25 W 24.5 N',
    '24°30\'0"N 85°15\'0"W',
    '24° 30′ -85° 15′',
    '24 30 N 85 15 W',
    'Lat: 24.5 Long: -85.25',
    'geo:24.5,-85.25',
    '२४.५, -८५.२५',
  ])('reads %j', text => expect(outcome(parseCoordinates(text))).toEqual(at(24.5, -85.25)));

  it.each([
    ["0°30'S 36°E", at(-0.5, 36)],
    ['24, 85', at(24, 85)],
    ['91, 85', 'offTheGlobe'],
    ['24.5, 181', 'offTheGlobe'],
    ['24,85', 'notCoordinates'],
    ['24.5', 'notCoordinates'],
    ['24.5, 85.2, 110', 'notCoordinates'],
    ['24.5N 85.2S', 'notCoordinates'],
    ['-24.5N 85.2E', 'notCoordinates'],
    ["24°61'N 85°0'E", 'notCoordinates'],
    ['near the well', 'notCoordinates'],
    ['', 'required'],
  ])('reads %j as %j', (text, expected) =>
    expect(outcome(parseCoordinates(text))).toEqual(expected),
  );

  it('reads back any point', () => {
    fc.assert(
      fc.property(anyPoint, point => {
        expect(outcome(parseCoordinates(toTypedCoordinates(point)))).toEqual(point);
      }),
    );
  });
});
