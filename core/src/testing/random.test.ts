import {createRandom} from './random';

const draws = (seed, draw) => {
  const random = createRandom(seed);
  return Array.from({length: 2000}, () => draw(random));
};

it('repeats for one seed and differs for another', () => {
  const floats = seed => draws(seed, random => random.float());
  expect(floats(7)).toEqual(floats(7));
  expect(floats(7)).not.toEqual(floats(8));
});

it('reaches every choice and nothing else', () => {
  expect(new Set(draws(1, random => random.int(-1, 2)))).toEqual(new Set([-1, 0, 1, 2]));
  expect(new Set(draws(1, random => random.pick(['a', 'b'])))).toEqual(new Set(['a', 'b']));
  expect(new Set(draws(1, random => random.digits(2))).size).toBe(100);
  expect(() => createRandom(1).pick([])).toThrow(RangeError);
});

it('keeps to the odds', () => {
  expect(draws(1, random => random.chance(0.25)).filter(Boolean).length / 2000).toBeCloseTo(
    0.25,
    1,
  );
});
