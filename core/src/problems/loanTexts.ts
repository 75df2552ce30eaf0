/** Why a loan's installments, a write-off or a waiver are refused. */
export const loanTexts = {
  noLastInstallment:
    'Rounded up to {{installment, number}}, the installments repay this loan before its last one. Choose a shorter term or a larger amount.',
  installmentMisfit:
    '{{term}} such installments do not come to the {{total, number}} that this loan repays. Check the installment, the term and the interest.',
  waiverAboveOwed:
    'A waiver cannot be more than the {{max, number(minimumFractionDigits: 2)}} that is owed.',
  writeOffNotWhole:
    'A write-off takes all that is owed, which is now {{max, number(minimumFractionDigits: 2)}}. To forgive a part, waive it.',
  loanWrittenOff: 'This loan has been written off since. Reverse the write-off first.',
};
