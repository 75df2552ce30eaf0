import type {Book} from '@field/core/changes/book';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {LoanRow} from '../../officer/accounts/LoanRow';

/** Those to decide and then those to disburse, each with the longest wait first. */
const waitingLoans = (book: Book) =>
  ['applied', 'approved']
    .flatMap(status =>
      book
        .find('loanAccount', 'status', status)
        .sort((a, b) => (a.appliedOn + a.id < b.appliedOn + b.id ? -1 : 1)),
    )
    .map(loan => ({loan, title: book.get('client', loan.clientId)?.displayName}));

export function LoanApplicationsScreen() {
  const {t} = useTranslation();
  const waiting = useBook(waitingLoans, []);
  return (
    <Screen title={t('backOffice.applications.title')} scroll={false}>
      <List
        items={waiting}
        keyOf={({loan}) => loan.id}
        renderItem={item => (
          <Card dense>
            <LoanRow {...item} />
          </Card>
        )}
        empty={
          <EmptyRecords
            icon="clipboard-check-outline"
            title={t('backOffice.applications.empty')}
            detail={t('backOffice.applications.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
