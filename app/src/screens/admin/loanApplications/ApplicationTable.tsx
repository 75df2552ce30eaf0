import {useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {recordName} from '../../../components/records/fieldText';
import {summedColumns} from '../../../components/table/columns';
import {Table} from '../../../components/table/Table';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import type {waitingLoans} from './waitingLoans';

type Waiting = ReturnType<typeof waitingLoans>[number];

const statusOf = ({loan}: Waiting) => <StatusPill status={loan.status} />;

export function ApplicationTable({waiting}: {waiting: Waiting[]}) {
  const {t} = useTranslation();
  const [{book}, {money, date}, stack] = [useStore(), useFormats(), useStack()];
  const centerOf = ({loan}: Waiting) =>
    book.get('center', book.get('client', loan.clientId)?.centerId);
  return (
    <Table<Waiting>
      label={t('backOffice.applications.title')}
      rows={waiting}
      keyOf={({loan}) => loan.id}
      onOpen={({loan}) => stack.push('Loan', {loanId: loan.id})}
      columns={[
        {title: t('reports.client'), text: ({title = ''}) => title, share: 1.4},
        {title: t('reports.center'), text: each => centerOf(each)?.name ?? '', share: 1.2},
        {
          title: t('reports.applications.product'),
          text: ({loan}) => recordName('loanProduct', loan.productId, book),
          needsRoom: true,
        },
        {
          title: t('reports.applications.appliedOn'),
          text: ({loan}) => date(loan.appliedOn),
          sortBy: ({loan}) => loan.appliedOn,
        },
        {
          title: t('reports.status'),
          text: ({loan}) => t(`words.status.${loan.status}`),
          cell: statusOf,
        },
        summedColumns(waiting, money)(
          t('reports.applications.amount'),
          ({loan}) => loan.principal,
          {share: 1.2},
        ),
      ]}
    />
  );
}
