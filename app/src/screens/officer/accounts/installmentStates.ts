import type {Book} from '@field/core/records/book';
import {repaidOn} from '@field/core/lending/balances';
import type {DisbursedLoan} from '@field/core/lending/dues';
import {collectionScheduleOf} from '@field/core/lending/lateness';
import type {IsoDate} from '@field/core/values/dates';
import type {Formats} from '@field/core/values/formats';
import {sumAmounts} from '@field/core/values/money';

export type InstallmentState = 'paid' | 'waived' | 'writtenOff' | 'overdue';

/** An installment that a waiver or a write-off has helped to settle is not called paid. */
function howSettled(loan: DisbursedLoan, dueSoFar: number): InstallmentState {
  const short = sumAmounts([dueSoFar, -repaidOn(loan)]);
  if (short <= 0) return 'paid';
  return short <= (loan.waived ?? 0) ? 'waived' : 'writtenOff';
}

/** A loan's schedule in words. An installment that is still to come has no state. */
export function installmentStates(
  book: Book,
  loan: DisbursedLoan,
  today: IsoDate,
  {t, money, date}: Formats,
) {
  let dueSoFar = 0;
  return collectionScheduleOf(book, loan, today).map(installment => {
    const {number, collectedOn, amount, unpaid, isOverdue} = installment;
    dueSoFar = sumAmounts([dueSoFar, amount]);
    const whileUnpaid: InstallmentState | undefined = isOverdue ? 'overdue' : undefined;
    return {
      title: t('accounts.loan.installmentOn', {number, date: date(collectedOn)}),
      amount: money(amount),
      state: unpaid === 0 ? howSettled(loan, dueSoFar) : whileUnpaid,
      detail:
        unpaid > 0 && unpaid < amount
          ? t('accounts.loan.partlyPaid', {amount: money(unpaid)})
          : undefined,
    };
  });
}
