import {aprOf} from './apr';

const FLAT = {principal: 1000, termCount: 4, annualRatePct: 36, frequency: 'monthly', feePct: 0};

test.each([
  [{}, 56.3],
  [{feePct: 3}, 72.1],
  [{annualRatePct: 0}, 0],
  [{termCount: 1}, 36],
  [{termCount: 1, annualRatePct: 0, feePct: 80}, 4800],
  [{termCount: 52, annualRatePct: 24, frequency: 'weekly'}, 44],
  [{roundingStep: 50}, 58.9],
  [{feePct: 100}, undefined],
])('1,000 at 3%% a month flat over four months, with %j, has an APR of %s', (terms, apr) => {
  expect(aprOf({...FLAT, ...terms})).toBe(apr);
});
