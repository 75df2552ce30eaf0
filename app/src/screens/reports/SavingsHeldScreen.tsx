import {useMemo} from 'react';
import type {Center} from '@field/core/centers/center';
import {savingsHeld} from '@field/core/reports/portfolio';
import {useBook, useStore} from '../../components/context/storeHooks';
import {FigureCard, FigureCards} from '../../components/FigureCard';
import {figureColumn, summedColumns} from '../../components/table/columns';
import {Table} from '../../components/table/Table';
import {useTranslation} from '../../locales/useTranslation';
import type {ScreenProps} from '../../navigation/SignedInStack';
import {useStack} from '../../navigation/useStack';
import {Breakdown} from './Breakdown';
import {clientColumns} from './clientColumns';
import {useLevels} from './scope';
import {useFigureFormats} from './useFigureFormats';

function Accounts({centers}: {centers: readonly Center[]}) {
  const {t} = useTranslation();
  const [{money}, stack, store] = [useFigureFormats(), useStack(), useStore()];
  const accounts = useBook(book => savingsHeld(book, centers), [centers]);
  const columns = useMemo(() => {
    const summed = summedColumns(accounts, money);
    return [
      ...clientColumns(store.book),
      summed(t('reports.savings.eachMeeting'), ({account}) => account.meetingAmount ?? 0),
      summed(t('reports.savings.amount'), ({account}) => account.balance, {onPhone: 'trailing'}),
    ];
  }, [accounts, money, store, t]);
  return (
    <Table<(typeof accounts)[number]>
      label={t('reports.savings.title')}
      rows={accounts}
      columns={columns}
      sortedBy={t('reports.savings.amount')}
      keyOf={({account}) => account.id}
      onOpen={({account}) => stack.push('Savings', {accountId: account.id})}
    />
  );
}

export function SavingsHeldScreen({navigation, route: {params}}: ScreenProps<'SavingsHeld'>) {
  const {t} = useTranslation();
  const {money, cardMoney, number} = useFigureFormats();
  return (
    <Breakdown
      title={t('reports.savings.title')}
      scope={params}
      {...useLevels(params)}
      onNarrow={scope => navigation.push('SavingsHeld', scope)}
      countedBy="savingsAccounts"
      empty={{
        icon: 'piggy-bank-outline',
        title: t('reports.savings.empty'),
        detail: t('reports.savings.emptyDetail'),
      }}
      renderSummary={total => (
        <FigureCards>
          <FigureCard
            label={t('reports.savings.amount')}
            value={cardMoney(total.savings)}
            tone="primary"
          />
          <FigureCard label={t('reports.savings.accounts')} value={number(total.savingsAccounts)} />
        </FigureCards>
      )}
      columns={[
        figureColumn(t('reports.savings.accounts'), each => each.savingsAccounts, number),
        figureColumn(t('reports.savings.amount'), each => each.savings, money, {
          onPhone: 'trailing',
        }),
      ]}
      sortedBy={t('reports.savings.amount')}
      renderClients={centers => <Accounts centers={centers} />}
    />
  );
}
