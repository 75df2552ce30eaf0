import {MemoryBranch, NEXT_WEEK, update} from '../testing/memoryBranch';
import {ASHA, DEVI} from '../testing/memoryServer';
import {overdueClients} from './overdue';

test('clients go by the loan that is longest late, and then by name', () => {
  const branch = new MemoryBranch();
  branch.save([update('client', ASHA.clientId, {firstName: 'usha'})]);
  branch.lend(DEVI.clientId, 'loan-earlier', '2027-02-17');
  branch.lend(DEVI.clientId, 'loan-later');
  const names = overdueClients(branch.book, NEXT_WEEK).map(({client}) => client.firstName);
  expect(names).toEqual(['devi', 'bina', 'usha']);
});
