import {simulate} from './world';

test('the promises hold through every kind of trouble', async () => {
  const tally = await simulate(1, 60);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'kill',
      'full disk',
      'restore',
      'edit during a sync',
      'keepMine on version',
      'keepServer on version',
      'choose on version',
      'keepMine on duplicateSheet',
      'keepServer on duplicateSheet',
      'correct on duplicateIdentifier',
      'retry on a failure',
      'lost key',
      'lost key after a restore',
      'leftBehind applied',
      'differingRow applied',
      'differingRow counted too',
      'differingRow dismissed',
    ]),
  );
}, 900_000);

test.each([
  ['idempotency', /Exactly once/],
  ['after', /No silent overwrite/],
  ['unit', /Whole/],
] as const)('without %s, a promise breaks', async (sabotage, promise) => {
  // The loss may break other promises too, and in some seeds one of those breaks first.
  let broken = '';
  for (let seed = 1; seed <= 100 && !promise.test(broken); seed++) {
    await simulate(seed, 1, sabotage).catch(error => (broken = error.message));
  }
  expect(broken).toMatch(promise);
});
