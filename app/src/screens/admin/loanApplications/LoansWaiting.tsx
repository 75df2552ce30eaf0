import {useBook} from '../../../components/context/storeHooks';
import {useTranslation} from '../../../locales/useTranslation';
import {WaitingRow} from '../WaitingRow';
import {waitingLoans} from './waitingLoans';

export function LoansWaiting() {
  const {t} = useTranslation();
  const count = useBook(waitingLoans, []).length;
  const title = t('backOffice.applications.waiting', {count});
  return count > 0 && <WaitingRow icon="clipboard-check" title={title} route="LoanApplications" />;
}
