import {CENTER, create, MemoryBranch, OFFICER} from '../testing/memoryBranch';
import {openTransferRequests, transferRequestFor} from './transferRequest';

test('requests are listed oldest first, and a card finds its latest since a time', () => {
  const branch = new MemoryBranch();
  const card = {type: 'passport', value: 'P1234567'};
  for (const at of [2, 3, 4, 1]) {
    const fields = {...card, ...(at === 4 && {type: 'voterId'}), name: 'Hema', centerId: CENTER};
    branch.save([create('transferRequest', `request-${at}`, fields)], {actor: OFFICER, at});
  }
  const latestSince = since => transferRequestFor(branch.book, OFFICER.id, card, since)?.at;
  expect(openTransferRequests(branch.book).map(({at}) => at)).toEqual([1, 2, 3, 4]);
  expect([0, 3, 4].map(latestSince)).toEqual([3, 3, undefined]);
});
