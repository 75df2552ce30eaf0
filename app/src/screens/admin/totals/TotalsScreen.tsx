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
import {Card, Divider} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {FigureLine} from '../../../components/FigureLine';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {RadioChips} from '../../../components/RadioChips';
import {useTranslation} from '../../../locales/useTranslation';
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
  const [{money, date}, {book}] = [useFormats(), useStore()];
  if (totals.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('backOffice.totals.empty')}
        detail={t('backOffice.totals.emptyDetail')}
      />
    );
  }
  const all = addUp(totals);
  const nameOf = (key: string) =>
    grouping === 'date'
      ? date(key)
      : (book.get(grouping === 'officerId' ? 'officer' : 'center', key)?.name ?? key);
  return (
    <>
      <Card>
        <Text variant="strong">
          {t('backOffice.totals.range', {from: date(period.from), to: date(period.to)})}
        </Text>
        <FigureLine label={t('backOffice.totals.repayments')} value={money(all.collectedTotal)} />
        <FigureLine label={t('backOffice.totals.savings')} value={money(all.savingsTotal)} />
        <Divider />
        <FigureLine
          isTotal
          tone="success"
          label={t('backOffice.totals.total')}
          value={money(cashInHand(all))}
        />
        <Text variant="detail">{t('backOffice.totals.note')}</Text>
      </Card>
      <RadioChips
        label={t('backOffice.totals.groupBy')}
        options={GROUPINGS.map(value => ({value, label: t(`backOffice.totals.by.${value}`)}))}
        value={grouping}
        onChange={onGroup}
      />
      <Card divided>
        {totalsBy(totals, grouping).map(group => (
          <ListRow
            key={group.key}
            title={nameOf(group.key)}
            detail={t('backOffice.totals.parts', {
              collected: money(group.collectedTotal),
              savings: money(group.savingsTotal),
            })}
            trailing={<Text variant="strong">{money(cashInHand(group))}</Text>}
          />
        ))}
      </Card>
    </>
  );
}

export function TotalsScreen() {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(lastDays(7, useToday()));
  const [grouping, setGrouping] = useState<Grouping>('date');
  const read = useOnlineRead<CollectionReport>('/reports/collections', period);
  return (
    <Screen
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
