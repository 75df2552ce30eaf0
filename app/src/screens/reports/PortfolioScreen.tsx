import {useCallback} from 'react';
import type {Center} from '@field/core/centers/center';
import type {LoanStanding} from '@field/core/reports/loanStandings';
import {percentOf, type Standing} from '@field/core/reports/portfolio';
import {FigureCard, FigureCards} from '../../components/FigureCard';
import {figureColumn, summedColumns, type TableColumn} from '../../components/table/columns';
import {useTranslation} from '../../locales/useTranslation';
import type {ScreenProps} from '../../navigation/SignedInStack';
import {Breakdown} from './Breakdown';
import {LoansTable} from './LoansTable';
import {useLevels} from './scope';
import {useFigureFormats} from './useFigureFormats';

function Summary({total}: {total: Standing}) {
  const {t} = useTranslation();
  const {cardMoney, number} = useFigureFormats();
  return (
    <FigureCards>
      <FigureCard
        label={t('reports.principalInShort')}
        value={cardMoney(total.principalOutstanding)}
        detail={t('reports.owedInAll', {amount: cardMoney(total.outstanding)})}
        tone="primary"
      />
      <FigureCard
        label={t('reports.borrowers')}
        value={number(total.borrowers)}
        detail={t('reports.loanCount', {count: total.loans})}
      />
    </FigureCards>
  );
}

function RunningLoans({centers}: {centers: readonly Center[]}) {
  const {t} = useTranslation();
  const {money, date} = useFigureFormats();
  const columnsFor = useCallback(
    (loans: readonly LoanStanding[]): TableColumn<LoanStanding>[] => {
      const summed = summedColumns(loans, money);
      return [
        {
          title: t('reports.portfolio.disbursedOn'),
          text: ({loan}) => date(loan.disbursedOn),
          sortBy: ({loan}) => loan.disbursedOn,
          needsRoom: true,
        },
        summed(t('reports.portfolio.lent'), ({loan}) => loan.principal, {needsRoom: true}),
        summed(t('reports.withInterest'), ({loan}) => loan.outstanding),
        summed(t('reports.principal'), each => each.principalOutstanding, {onPhone: 'trailing'}),
      ];
    },
    [t, money, date],
  );
  return (
    <LoansTable
      label={t('reports.portfolio.title')}
      sortedBy={t('reports.principal')}
      {...{centers, columnsFor}}
    />
  );
}

export function PortfolioScreen({navigation, route: {params}}: ScreenProps<'Portfolio'>) {
  const {t} = useTranslation();
  const {money, number, percent} = useFigureFormats();
  return (
    <Breakdown
      title={t('reports.portfolio.title')}
      scope={params}
      {...useLevels(params)}
      onNarrow={scope => navigation.push('Portfolio', scope)}
      countedBy="loans"
      empty={{
        icon: 'cash-multiple',
        title: t('reports.portfolio.empty'),
        detail: t('reports.portfolio.emptyDetail'),
      }}
      renderSummary={total => <Summary total={total} />}
      columns={[
        figureColumn(t('reports.borrowers'), each => each.borrowers, number, {share: 0.9}),
        figureColumn(t('reports.loans'), each => each.loans, number, {share: 0.6, needsRoom: true}),
        {
          title: t('reports.atRisk30'),
          text: each => percent(each.par30, each.principalOutstanding),
          sortBy: each => percentOf(each.par30, each.principalOutstanding),
          tone: each => (each.par30 > 0 ? 'danger' : undefined),
          isFigure: true,
        },
        figureColumn(t('reports.withInterest'), each => each.outstanding, money, {
          share: 1.2,
          needsRoom: true,
        }),
        figureColumn(t('reports.principal'), each => each.principalOutstanding, money, {
          share: 1.3,
          onPhone: 'trailing',
        }),
      ]}
      sortedBy={t('reports.principal')}
      renderClients={centers => <RunningLoans centers={centers} />}
    />
  );
}
