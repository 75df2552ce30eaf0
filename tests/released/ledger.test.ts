import {splitsOf} from '@field/core/lending/split';
import {statementOf} from '@field/core/lending/statement';
import {upgradedServer} from './support/server';

test('the lines of 0.1.0 get running balances, and its savings accounts their opening', async () => {
  const priya = await (await upgradedServer()).signIn('priya');
  const {loanAccount, savingsAccount} = await priya.pull();
  const {lines} = await priya.get('/reports/clients/client-veda/ledger');
  const statement = statementOf(lines, {
    side: 'loan',
    account: {id: 'loan-of-veda', ...loanAccount['loan-of-veda']},
  });
  expect(statement.map(({balance}) => balance)).toEqual([929.5, 1000, 900, 1000]);
  expect(new Date(savingsAccount['savings-asha'].openedAt).toISOString()).toMatch('2026-12-17');
});

test('the loans of 0.1.0 name who approved and disbursed them, and their lines can be split', async () => {
  const priya = await (await upgradedServer()).signIn('priya');
  const {loanAccount, officer} = await priya.pull();
  const loan = {id: 'loan-of-veda', ...loanAccount['loan-of-veda']};
  expect([officer[loan.approvedBy].role, loan.disbursedBy]).toEqual(['admin', loan.approvedBy]);
  const {lines} = await priya.get('/reports/clients/client-veda/ledger');
  expect(splitsOf(loan, lines).get(loan.id).principal).toBe(-loan.principal);
});
