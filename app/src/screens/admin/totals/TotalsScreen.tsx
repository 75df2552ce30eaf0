import {useState} from 'react';
import {
  addUp,
  type CollectionReport,
  type CollectionTotal,
  type Grouping,
  GROUPINGS,
  type Period,
  totalsBy,
} from '@field/core/collections/totals';
import {cashInHand} from '@field/core/collections/sheet';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {ReadState} from '../../../components/api/ReadState';
import {useStore} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {FigureCard, FigureCards} from '../../../components/FigureCard';
import {Screen} from '../../../components/Screen';
import {summedColumns} from '../../../components/table/columns';
import {Table} from '../../../components/table/Table';
import {Text} from '../../../components/Text';
import {RadioChips} from '../../../components/RadioChips';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useFigureFormats} from '../../reports/useFigureFormats';
import {EnteredLate} from './EnteredLate';
import {lastDays, PeriodPicker} from './PeriodPicker';

type Props = {
  totals: CollectionTotal[];
  period: Period;
  grouping: Grouping;
  onGroup(grouping: Grouping): void;
};

function Totals({totals, period, grouping, onGroup}: Props) {
  const {t} = useTranslation();
  const [{money, cardMoney, date}, {book}] = [useFigureFormats(), useStore()];
  if (totals.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('backOffice.totals.empty')}
        detail={t('backOffice.totals.emptyDetail')}
      />
    );
  }
  const groups = totalsBy(totals, grouping);
  const summed = summedColumns(groups, money);
  const all = addUp(totals);
  const nameOf = (key: string) =>
    grouping === 'date'
      ? date(key)
      : (book.get(grouping === 'officerId' ? 'officer' : 'center', key)?.name ?? key);
  return (
    <>
      <Text variant="heading">
        {t('backOffice.totals.range', {from: date(period.from), to: date(period.to)})}
      </Text>
      <FigureCards>
        <FigureCard
          label={t('backOffice.totals.repayments')}
          value={cardMoney(all.collectedTotal)}
        />
        <FigureCard label={t('backOffice.totals.savings')} value={cardMoney(all.savingsTotal)} />
        <FigureCard
          tone="success"
          label={t('backOffice.totals.total')}
          value={money(cashInHand(all))}
        />
      </FigureCards>
      <Text variant="detail">{t('backOffice.totals.note')}</Text>
      <RadioChips
        label={t('backOffice.totals.groupBy')}
        options={GROUPINGS.map(value => ({value, label: t(`backOffice.totals.by.${value}`)}))}
        value={grouping}
        onChange={onGroup}
      />
      <Table
        label={t('backOffice.totals.title')}
        subject={grouping}
        rows={groups}
        keyOf={({key}) => key}
        columns={[
          {
            title: t(`backOffice.totals.column.${grouping}`),
            text: ({key}) => nameOf(key),
            sortBy: grouping === 'date' ? ({key}) => key : undefined,
          },
          summed(t('backOffice.totals.repayments'), group => group.collectedTotal),
          summed(t('backOffice.totals.savings'), group => group.savingsTotal),
          summed(t('backOffice.totals.total'), cashInHand, {onPhone: 'trailing'}),
        ]}
      />
    </>
  );
}

export function TotalsScreen({route}: ScreenProps<'Totals'>) {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(route.params ?? lastDays(7, today));
  const [grouping, setGrouping] = useState<Grouping>('date');
  const read = useOnlineRead<CollectionReport>('/reports/collections', period);
  return (
    <Screen
      wide
      title={t('backOffice.totals.title')}
      toolbar={<PeriodPicker period={period} onChange={setPeriod} />}
      onRefresh={() => read.refetch()}>
      <ReadState read={read}>
        {({totals, late}) => (
          <>
            <Totals totals={totals} period={period} grouping={grouping} onGroup={setGrouping} />
            <EnteredLate late={late} period={period} />
          </>
        )}
      </ReadState>
    </Screen>
  );
}
