import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {LoanRow} from '../../officer/accounts/LoanRow';
import {waitingLoans} from './waitingLoans';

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
