import {useCallback, useState} from 'react';
import type {Center} from '@field/core/centers/center';
import {
  type Age,
  ageOf,
  AGES,
  atRiskOver,
  type LoanStanding,
} from '@field/core/reports/loanStandings';
import {atRiskOfAge, percentOf, type Standing} from '@field/core/reports/portfolio';
import {useIsAdmin, useToday, useWorkspace} from '../../components/context/workspace';
import {EmptyRecords} from '../../components/EmptyRecords';
import {FigureCard, FigureCards} from '../../components/FigureCard';
import {IconButton} from '../../components/IconButton';
import {figureColumn, summedColumns, type TableColumn} from '../../components/table/columns';
import {useTranslation} from '../../locales/useTranslation';
import type {ScreenProps} from '../../navigation/SignedInStack';
import {downloadExport} from '../admin/register/registerApi';
import {AgeBreakdown} from './AgeBreakdown';
import {Breakdown} from './Breakdown';
import {LoansTable} from './LoansTable';
import {type Level, useLevels} from './scope';
import type {StandingColumn} from './StandingsTable';
import {useFigureFormats} from './useFigureFormats';

function Summary({total}: {total: Standing}) {
  const {t} = useTranslation();
  const {cardMoney, percent} = useFigureFormats();
  return (
    <FigureCards>
      <FigureCard
        label={t('reports.arrears.amount')}
        value={cardMoney(total.arrears)}
        detail={t('reports.loanCount', {count: total.loansInArrears})}
        tone="danger"
      />
      <FigureCard
        label={t('reports.atRisk')}
        value={cardMoney(total.par0)}
        detail={t('reports.ofPrincipal', {
          percent: percent(total.par0, total.principalOutstanding),
          over30: percent(total.par30, total.principalOutstanding),
        })}
      />
    </FigureCards>
  );
}

type LateLoansProps = {centers: readonly Center[]; age?: Age; onShowAll(): void};

function LateLoans({centers, age, onShowAll}: LateLoansProps) {
  const {t} = useTranslation();
  const {money, number, phone} = useFigureFormats();
  const isListed = useCallback(
    ({arrears, daysLate}: LoanStanding) =>
      age === undefined ? arrears > 0 : ageOf(daysLate) === age,
    [age],
  );
  const columnsFor = useCallback(
    (loans: readonly LoanStanding[]): TableColumn<LoanStanding>[] => {
      const summed = summedColumns(loans, money);
      return [
        {
          title: t('reports.phone'),
          text: ({client}) => (client.phone ? phone(client.phone) : ''),
          needsRoom: true,
        },
        figureColumn(t('reports.arrears.daysLate'), each => each.daysLate, number),
        summed(t('reports.atRisk'), each => atRiskOver(0, each)),
        summed(t('reports.arrears.amount'), each => each.arrears, {
          tone: () => 'danger',
          onPhone: 'trailing',
        }),
      ];
    },
    [t, money, number, phone],
  );
  return (
    <LoansTable
      label={t('reports.arrears.title')}
      subject={String(age)}
      sortedBy={t('reports.arrears.daysLate')}
      {...{centers, isListed, columnsFor}}
      empty={
        <EmptyRecords
          icon="check-circle-outline"
          title={t('reports.arrears.noneOfAge')}
          action={{label: t('reports.arrears.allAges'), variant: 'outline', onPress: onShowAll}}
        />
      }
    />
  );
}

function useColumns(): StandingColumn[] {
  const {t} = useTranslation();
  const {money, number, percent} = useFigureFormats();
  return [
    figureColumn(t('reports.loans'), each => each.loansInArrears, number, {share: 0.7}),
    ...AGES.map(age =>
      figureColumn<Standing>(
        t(`reports.arrears.age.over${age}`),
        each => atRiskOfAge(each, age),
        money,
        {
          tone: each => (atRiskOfAge(each, age) > 0 ? undefined : 'neutral'),
          share: 1.15,
          needsRoom: true,
        },
      ),
    ),
    {
      title: t('reports.atRiskShare'),
      text: each => percent(each.par0, each.principalOutstanding),
      sortBy: each => percentOf(each.par0, each.principalOutstanding),
      isFigure: true,
    },
    figureColumn(t('reports.arrears.amount'), each => each.arrears, money, {
      tone: () => 'danger',
      share: 1.15,
      onPhone: 'trailing',
    }),
  ];
}

function ExportButton() {
  const {t} = useTranslation();
  const [{api}, today] = [useWorkspace(), useToday()];
  return (
    <IconButton
      icon="download"
      label={t('reports.arrears.export')}
      onPress={() => downloadExport(api, `arrears-${today}`, {kind: 'arrears', format: 'xlsx'})}
    />
  );
}

export function ArrearsScreen({navigation, route: {params}}: ScreenProps<'Arrears'>) {
  const {t} = useTranslation();
  const {levels, level, onLevel} = useLevels(params);
  const [age, setAge] = useState<Age>();

  function show(shownLevel: Level, shownAge?: Age) {
    onLevel(shownLevel);
    setAge(shownAge);
  }

  return (
    <Breakdown
      title={t('reports.arrears.title')}
      actions={useIsAdmin() && <ExportButton />}
      scope={params}
      {...{levels, level}}
      onLevel={show}
      onNarrow={scope => navigation.push('Arrears', scope)}
      countedBy="loansInArrears"
      empty={{
        icon: 'check-circle-outline',
        title: t('reports.arrears.empty'),
        detail: t('reports.arrears.emptyDetail'),
      }}
      renderSummary={total => (
        <>
          <Summary total={total} />
          <AgeBreakdown standing={total} chosen={age} onChoose={chosen => show('client', chosen)} />
        </>
      )}
      columns={useColumns()}
      sortedBy={t('reports.arrears.amount')}
      renderClients={centers => <LateLoans {...{centers, age}} onShowAll={() => show('client')} />}
    />
  );
}
