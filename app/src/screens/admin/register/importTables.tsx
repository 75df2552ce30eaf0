import type {ImportReport} from '@field/core/register/wire';
import {useFormats} from '../../../components/context/workspace';
import {summedColumns} from '../../../components/table/columns';
import {Table} from '../../../components/table/Table';
import {useTranslation} from '../../../locales/useTranslation';

export function ProblemTable({problems}: Pick<ImportReport, 'problems'>) {
  const {t} = useTranslation();
  return (
    <Table
      label={t('register.table.problems')}
      rows={problems.map((problem, index) => ({...problem, index}))}
      keyOf={({index}) => String(index)}
      columns={[
        {title: t('register.table.row'), text: ({row}) => (row ? String(row) : '')},
        {title: t('register.table.column'), text: ({column}) => column ?? '', share: 2},
        {title: t('register.table.problem'), text: ({error}) => error, share: 6},
      ]}
    />
  );
}

export function ImportedCenters({centers}: Pick<ImportReport, 'centers'>) {
  const {t} = useTranslation();
  const {money, number} = useFormats();
  const [counted, summed] = [summedColumns(centers, number), summedColumns(centers, money)];
  return (
    <Table
      label={t('register.preview.byCenter')}
      rows={centers}
      keyOf={({name}) => name}
      columns={[
        {title: t('reports.center'), text: ({name}) => name, share: 1.5},
        counted(t('register.preview.clients'), center => center.clients),
        counted(t('register.preview.loans'), center => center.loans, {needsRoom: true}),
        counted(t('register.table.late'), center => center.loansInArrears),
        summed(t('register.preview.outstanding'), center => center.outstanding, {share: 1.5}),
        summed(t('register.preview.savings'), center => center.savings, {share: 1.5}),
      ]}
    />
  );
}
