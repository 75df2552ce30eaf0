import {addStandings, type CenterStanding, type Standing} from '@field/core/reports/portfolio';
import {groupBy} from '@field/core/values/groupBy';
import {byName} from '@field/core/values/order';
import {useBook} from '../../components/context/storeHooks';
import {recordName} from '../../components/records/fieldText';
import type {TableColumn} from '../../components/table/columns';
import {Table} from '../../components/table/Table';
import {useTranslation} from '../../locales/useTranslation';
import type {Scope} from './scope';

export type StandingColumn = TableColumn<Standing>;

type Line = Standing & {id: string; name: string; officerName: string};

type Props = {
  label: string;
  level: 'officer' | 'center';
  standings: readonly CenterStanding[];
  countedBy: keyof Standing;
  columns: readonly StandingColumn[];
  sortedBy: string;
  onOpen(scope: Scope): void;
};

export function StandingsTable({level, standings, countedBy, columns, onOpen, ...rest}: Props) {
  const {t} = useTranslation();
  const lines = useBook(
    book =>
      [...groupBy(standings, each => each.officerId)]
        .flatMap(([officerId, own]): Line[] => {
          const officerName = recordName('officer', officerId, book);
          return level === 'officer'
            ? [{...addStandings(own), id: officerId, name: officerName, officerName}]
            : own.map(standing => ({...standing, id: standing.centerId, officerName}));
        })
        .filter(line => line[countedBy] > 0)
        .sort(byName),
    [standings, level, countedBy],
  );
  const total = addStandings(standings);
  const names: TableColumn<Line>[] = [
    {title: t('reports.center'), text: line => line.name, share: 1.4},
    {title: t('reports.officer'), text: line => line.officerName, share: 1.2},
  ];
  return (
    <Table
      {...rest}
      subject={level}
      rows={lines}
      keyOf={line => line.id}
      columns={[
        ...names.slice(level === 'officer' ? 1 : 0),
        ...columns.map(column => ({...column, total: column.text(total)})),
      ]}
      onOpen={({id}) => onOpen(level === 'officer' ? {officerId: id} : {centerId: id})}
    />
  );
}
