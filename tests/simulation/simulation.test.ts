import {simulate} from './world';

test('the promises hold through every kind of trouble', async () => {
  const tally = await simulate(1, 100);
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
      'leftBehind applied',
      'differingRow applied',
      'differingRow counted too',
      'differingRow dismissed',
    ]),
  );
});

test.each([
  ['idempotency', /Exactly once/],
  ['after', /No silent overwrite/],
  ['unit', /Whole/],
] as const)('without %s, a promise breaks', async (sabotage, promise) => {
  await expect(simulate(1, 40, sabotage)).rejects.toThrow(promise);
});
