import {reversalFieldsOf} from '@field/offline/lending/corrections';
import {creation} from '@field/offline/store/edits';
import {payableAccountsOf} from '@field/offline/cash/payments';
import type {Desk} from './work';

/** References come from a small pool, so that phones race for one. */
export function takeAtDoor({id: clientId}: any, {book, newId, random, today, cash}: Desk) {
  const {loans, savings} = payableAccountsOf(book, clientId, today);
  const [{loan, owed} = {} as any] = loans;
  const amounts = {
    ...(loan && {loanAccountId: loan.id, loanAmount: Math.min(owed, random.pick([30.05, 500]))}),
    ...(savings && {savingsAccountId: savings.id, savingsAmount: 10.01}),
  };
  const [id, isMobile] = [newId(), random.chance(0.25)];
  if (!isMobile) cash.enterAtDoor(id, clientId, amounts);
  const method =
    isMobile && ({method: 'mobileMoney', reference: `REF${random.int(1, 3)}`} as const);
  return [
    creation('ledgerLine', id, {clientId, kind: 'payment', date: today, ...amounts, ...method}),
  ];
}

export function correctPayment(line: any, {newId}: Desk) {
  const {id, clientId, date, loanAccountId} = line;
  const common = {clientId, date, reason: 'Mistyped'};
  return [
    creation('ledgerLine', newId(), {...common, ...reversalFieldsOf(line)}),
    creation('ledgerLine', newId(), {
      ...common,
      kind: 'payment',
      correctsId: id,
      loanAccountId,
      loanAmount: 7.07,
    }),
  ];
}

export const countHandover = ({id: officerId}: any, {newId, random, today}: Desk) => [
  creation('cashHandover', newId(), {officerId, amount: random.int(1, 300), date: today}),
];
