import {emptyBook} from '@field/core/entities';
import {translatorOf} from '@field/core/locales/translator';
import {BRANCH, sheetOf, TODAY} from '@field/core/testing/memoryBranch';
import {payment} from '@field/core/testing/memoryServer';
import {formatsFor} from '@field/core/values/formats';
import {describeLoss, differingRowsState} from './describeChoices';

const formats = formatsFor(BRANCH, translatorOf('en'));

test('Discard says that a refused payment will never be posted', () => {
  const pending: any = {changes: [payment({loanAmount: 400, savingsAmount: 20})], state: 'failed'};
  const loss: any = {discarded: [pending], fromServer: []};
  expect(describeLoss(pending, undefined, loss, {book: emptyBook(), formats})).toBe(
    'Discards this payment, so its ₹420.00 is never posted.',
  );
});

test.each([
  [false, undefined, undefined],
  [true, undefined, 'sheetDiffers'],
  [true, 'open', 'sheetDiffers'],
  [true, 'dismissed', 'sheetDecided'],
])('a merged sheet with review %s, whose item is %s, stands as %s', (review, status, state) => {
  const book = emptyBook();
  if (status) book.put('reviewItem', {id: 'row-1', version: 1, status} as any);
  const pending: any = {changes: sheetOf(TODAY), results: [{id: 'row-1', status: 'ok', review}]};
  expect(differingRowsState(pending, book)).toBe(state);
});
