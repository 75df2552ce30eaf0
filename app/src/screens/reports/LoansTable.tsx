import {type ReactElement, useMemo} from 'react';
import type {Center} from '@field/core/centers/center';
import {type LoanStanding, loanStandings} from '@field/core/reports/loanStandings';
import {useBook, useStore} from '../../components/context/storeHooks';
import {useToday} from '../../components/context/workspace';
import type {TableColumn} from '../../components/table/columns';
import {Table} from '../../components/table/Table';
import {useStack} from '../../navigation/useStack';
import {clientColumns} from './clientColumns';

type Props = {
  label: string;
  centers: readonly Center[];
  /** Both keep their identity, so that thousands of loans are not sorted again for nothing. */
  isListed?(loan: LoanStanding): boolean;
  columnsFor(loans: readonly LoanStanding[]): TableColumn<LoanStanding>[];
  sortedBy: string;
  subject?: string;
  empty?: ReactElement;
};

export function LoansTable({centers, isListed, columnsFor, empty, ...rest}: Props) {
  const [today, stack, store] = [useToday(), useStack(), useStore()];
  const all = useBook(book => loanStandings(book, centers, today), [centers, today]);
  const loans = useMemo(() => (isListed ? all.filter(isListed) : all), [all, isListed]);
  const columns = useMemo(
    () => [...clientColumns(store.book), ...columnsFor(loans)],
    [columnsFor, loans, store],
  );
  if (loans.length === 0) return empty;
  return (
    <Table<LoanStanding>
      {...rest}
      rows={loans}
      columns={columns}
      keyOf={({loan}) => loan.id}
      onOpen={({loan}) => stack.push('Loan', {loanId: loan.id})}
    />
  );
}
