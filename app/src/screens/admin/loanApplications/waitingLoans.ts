import type {Book} from '@field/core/records/book';
import {distinctName} from '../../../components/records/clientName';

/** Those to decide and then those to disburse, each with the longest wait first. */
export const waitingLoans = (book: Book) =>
  ['applied', 'approved']
    .flatMap(status =>
      book
        .find('loanAccount', 'status', status)
        .sort((a, b) => (a.appliedOn + a.id < b.appliedOn + b.id ? -1 : 1)),
    )
    .map(loan => ({loan, title: distinctName(loan.clientId, book)}));
