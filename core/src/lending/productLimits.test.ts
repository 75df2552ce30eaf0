import {MemoryBranch, PRODUCT, update} from '../testing/memoryBranch';

test.each([
  [{minAmount: 1, maxAmount: 1, minTerm: 1, maxTerm: 1, annualRatePct: 500, feePct: 0}, undefined],
  [{minAmount: 0.99}, {code: 'tooSmall', field: 'minAmount', params: {min: 1}}],
  [{maxAmount: 499.99}, {code: 'maxBelowMin', field: 'maxAmount'}],
  [{maxTerm: 3}, {code: 'maxBelowMin', field: 'maxTerm'}],
  [{minTerm: 0}, {code: 'tooSmall', field: 'minTerm', params: {min: 1}}],
  [{annualRatePct: 500.01}, {code: 'tooBig', field: 'annualRatePct', params: {max: 500}}],
  [{feePct: 1.125}, {code: 'tooManyDecimals', field: 'feePct'}],
])('a product given %j', (fields, refusal) => {
  expect(new MemoryBranch().attempt([update('loanProduct', PRODUCT, fields)])).toEqual(refusal);
});

test('a product keeps its last 20 pricings, and a new name is not one', () => {
  const branch = new MemoryBranch();
  for (let annualRatePct = 1; annualRatePct <= 21; annualRatePct++) {
    branch.save([update('loanProduct', PRODUCT, {annualRatePct})]);
  }
  branch.save([update('loanProduct', PRODUCT, {name: 'Renamed'})]);
  const {formerPricings} = branch.book.get('loanProduct', PRODUCT);
  expect([formerPricings.length, formerPricings[0].annualRatePct]).toEqual([20, 1]);
});
