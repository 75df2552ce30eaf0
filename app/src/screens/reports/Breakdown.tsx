import {type ComponentProps, type ReactNode, useMemo} from 'react';
import type {Center} from '@field/core/centers/center';
import {addStandings, type CenterStanding, type Standing} from '@field/core/reports/portfolio';
import {Unread} from '../../components/api/ReadState';
import {useBook, useRecord} from '../../components/context/storeHooks';
import {useWorkspace} from '../../components/context/workspace';
import {useIsDownloading} from '../../components/EmptyRecords';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {RadioChips} from '../../components/RadioChips';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslation} from '../../locales/useTranslation';
import {FiguresAge} from './FiguresAge';
import type {Level, Scope} from './scope';
import {type StandingColumn, StandingsTable} from './StandingsTable';
import {usePortfolio} from './usePortfolio';

type Props = {
  title: string;
  actions?: ReactNode;
  scope?: Scope;
  levels: readonly Level[];
  level: Level;
  onLevel(level: Level): void;
  onNarrow(scope: Scope): void;
  /** The count that is 0 where the report has nothing to list. */
  countedBy: keyof Standing;
  empty: ComponentProps<typeof EmptyState>;
  renderSummary(total: Standing): ReactNode;
  columns: readonly StandingColumn[];
  sortedBy: string;
  renderClients?(centers: readonly Center[]): ReactNode;
};

const isIn = (scope: Scope, {centerId, officerId}: Pick<CenterStanding, keyof Scope>) =>
  (scope.centerId ?? centerId) === centerId && (scope.officerId ?? officerId) === officerId;

/** A report's screen: its totals, and under them the officers, centers or clients that they add up. */
export function Breakdown({scope: {officerId, centerId} = {}, levels, level, ...props}: Props) {
  const {t} = useTranslation();
  const [{syncer}, {portfolio, read}] = [useWorkspace(), usePortfolio()];
  const isDownloading = useIsDownloading();
  const officer = useRecord('officer', officerId);
  const all = portfolio?.centers;
  const standings = useMemo(
    () => all?.filter(each => isIn({officerId, centerId}, each)) ?? [],
    [all, officerId, centerId],
  );
  const centers = useBook(
    book =>
      book.all('center').filter(each => isIn({officerId, centerId}, {...each, centerId: each.id})),
    [officerId, centerId],
  );
  const total = addStandings(standings);
  const scopeName = centerId ? standings[0]?.name : officer?.name;

  const list =
    level === 'client' ? (
      <>
        {isDownloading && (
          <Notice
            icon="cloud-download-outline"
            title={t('reports.partial')}
            detail={t('reports.partialDetail')}
          />
        )}
        {props.renderClients?.(centers)}
      </>
    ) : (
      <StandingsTable
        label={props.title}
        level={level}
        standings={standings}
        countedBy={props.countedBy}
        columns={props.columns}
        sortedBy={props.sortedBy}
        onOpen={props.onNarrow}
      />
    );

  return (
    <Screen wide title={props.title} actions={props.actions} onRefresh={syncer.syncNow}>
      {!portfolio && <Unread read={read} />}
      {portfolio && <FiguresAge at={portfolio.at} />}
      {!!scopeName && (
        <Text variant="title" role="heading" aria-level={2}>
          {scopeName}
        </Text>
      )}
      {portfolio && total[props.countedBy] === 0 && <EmptyState {...props.empty} />}
      {total[props.countedBy] > 0 && (
        <>
          {props.renderSummary(total)}
          {levels.length > 1 && (
            <RadioChips
              label={t('reports.groupBy')}
              options={levels.map(value => ({value, label: t(`reports.by.${value}`)}))}
              value={level}
              onChange={props.onLevel}
            />
          )}
          {list}
        </>
      )}
    </Screen>
  );
}
