import type {CashReport} from '@field/core/cash/reports';
import {sumAmounts} from '@field/core/values/money';
import {cashToday} from '@field/offline/cash/cashInHand';
import {useReadAfterSync} from '../../../components/api/useReadAfterSync';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {FigureCard} from '../../../components/FigureCard';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {useFigureFormats} from '../../reports/useFigureFormats';

export function CashWithOfficers({isFromServer}: {isFromServer: boolean}) {
  const {t} = useTranslation();
  const [store, {cardMoney}, stack] = [useStore(), useFigureFormats(), useStack()];
  const {data, error} = useReadAfterSync<CashReport>('/reports/cash', {enabled: isFromServer});
  const amounts = useBook(
    book =>
      isFromServer
        ? data?.officers.map(officer => officer.cashInHand)
        : book.all('officer').map(({id}) => cashToday(store, id).inHand),
    [isFromServer, data],
  );
  const absence = t(error ? 'reports.home.unknown' : 'common.loading');
  return (
    <FigureCard
      label={t('reports.home.cash')}
      value={amounts ? cardMoney(sumAmounts(amounts)) : absence}
      detail={amounts && t('reports.home.cashDetail', {count: amounts.filter(Boolean).length})}
      tone={amounts ? undefined : 'neutral'}
      onPress={() => stack.navigate('Handover')}
    />
  );
}
