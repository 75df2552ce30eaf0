import {create, sheetOf, TODAY, update} from '../testing/memoryBranch';
import {ASHA, cash, DEVI, MemoryServer, payment, reversal} from '../testing/memoryServer';
import {activeSavingsOf, openSavingsOf} from './savings';

const {clientId, savingsAccountId} = ASHA;
const opening = (owner = clientId) => create('savingsAccount', 'savings-new', {clientId: owner});
const setStatus = status => update('savingsAccount', savingsAccountId, {status});
const DEPOSIT = payment({savingsAmount: 20, reason: 'At the branch'});

let branch: MemoryServer;
beforeEach(() => void (branch = new MemoryServer()));

test('an account opened beside an active one is that account, and so is its money', () => {
  branch.take(opening());
  branch.take(sheetOf(TODAY, {clientId, savingsAccountId: 'savings-new', ...cash(0, 30)}));
  expect(activeSavingsOf(branch.book, clientId)).toMatchObject([
    {id: savingsAccountId, balance: 30},
  ]);
});

test.each([
  ['savingsRemain', [DEPOSIT], setStatus('closed')],
  ['savingsAlreadyOpen', [opening()], update('savingsAccount', 'savings-new', {meetingAmount: 5})],
  ['savingsAlreadyOpen', [setStatus('closed'), opening()], setStatus('active')],
  [
    'clientNotActive',
    [update('client', DEVI.clientId, {status: 'closed', closeReason: 'Left'})],
    opening(DEVI.clientId),
  ],
])('a change is refused as %s (%#)', (code, earlier, edit) => {
  for (const each of earlier) branch.save([each]);
  expect(branch.attempt([edit])).toEqual({code});
});

test.each([
  ['savings-aaaa', 'savings-aaaa'],
  ['savings-zzzz', savingsAccountId],
])('a client who already has %s too keeps both, and %s takes her cash', (id, chosen) => {
  branch.book.put('savingsAccount', {id, clientId, version: 1, status: 'active', balance: 0});
  branch.save([update('savingsAccount', id, {meetingAmount: 5})]);
  expect(openSavingsOf(branch.book, clientId).id).toBe(chosen);
});

test('reversing the last withdrawal reopens a closed account', () => {
  const withdrawal = payment({kind: 'withdrawal', savingsAmount: 20}, 'withdrawal');
  for (const edit of [DEPOSIT, withdrawal, setStatus('closed'), reversal('withdrawal')])
    branch.save([edit]);
  expect(activeSavingsOf(branch.book, clientId)).toMatchObject([{balance: 20}]);
});
