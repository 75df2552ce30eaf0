import {randomBytes} from 'node:crypto';
import {ID_PATTERN} from './fields';
import {idSeriesOfLaunch, stemOf} from './ids';

test('no two actions of a launch get one stem, even when the random bytes repeat', () => {
  const draws = [9, 1, 1, 1, 2, 1, 2, 3];
  const nextSeries = idSeriesOfLaunch(count => new Uint8Array(count).fill(draws.shift()!));
  expect([nextSeries()(), nextSeries()(), nextSeries()()].map(stemOf)).toEqual(
    ['BBBB', 'CCCC', 'DDDD'].map(own => own + 'J'.repeat(12)),
  );
});

test('each launch has an ending of its own, and each id of an action its own counter', () => {
  const [first, second] = [idSeriesOfLaunch(randomBytes)(), idSeriesOfLaunch(randomBytes)()];
  const ids = [first(), first(), second()];
  for (const id of ids) expect(id).toMatch(ID_PATTERN);
  expect(ids.slice(0, 2)).toEqual([`${stemOf(ids[0])}0`, `${stemOf(ids[0])}1`]);
  expect(ids[2].slice(4)).not.toBe(ids[0].slice(4));
});
