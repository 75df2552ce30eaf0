import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Screen} from '../../../components/Screen';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {LoanRow} from '../../officer/accounts/LoanRow';
import {ApplicationTable} from './ApplicationTable';
import {waitingLoans} from './waitingLoans';

export function LoanApplicationsScreen() {
  const {t} = useTranslation();
  const waiting = useBook(waitingLoans, []);
  const isDesk = useIsDesk();
  if (isDesk && waiting.length > 0) {
    return (
      <Screen wide title={t('backOffice.applications.title')}>
        <ApplicationTable waiting={waiting} />
      </Screen>
    );
  }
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
