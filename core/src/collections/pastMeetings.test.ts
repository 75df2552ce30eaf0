import {MemoryBranch, NEXT_WEEK, OTHER_CENTER, TODAY, update} from '../testing/memoryBranch';
import {BINA, DEVI, GITA} from '../testing/memoryServer';
import {missedMeetings} from './pastMeetings';

test.each([
  ['a saver', DEVI, [TODAY]],
  ['an earlier borrower', BINA, [TODAY]],
  ['only a loan of that day', GITA, []],
])('a meeting is missed if it had something to collect: %s', (_, {clientId}, missed) => {
  const branch = new MemoryBranch();
  branch.save([update('client', clientId, {centerId: OTHER_CENTER})]);
  branch.lend(clientId, 'loan-of-today', TODAY);
  const centers = [branch.book.get('center', OTHER_CENTER)];
  expect(missedMeetings(branch.book, centers, NEXT_WEEK).map(({date}) => date)).toEqual(missed);
});
