import {useMemo} from 'react';
import type {ListedCenter} from '@field/core/centers/directory';
import type {Standing} from '@field/core/reports/portfolio';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {figureColumn} from '../../../components/table/columns';
import {Table} from '../../../components/table/Table';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {usePortfolio} from '../../reports/usePortfolio';
import {nextSlotText} from './meetingText';

const nameOf = ({center}: ListedCenter) => (
  <Column grow gap="none">
    <Text variant="label" tone="primary">
      {center.name}
    </Text>
    <SyncBadge id={center.id} />
  </Column>
);

export function CenterTable({listed, subject}: {listed: readonly ListedCenter[]; subject: string}) {
  const {t} = useTranslation();
  const [formats, today, stack, {book}] = [useFormats(), useToday(), useStack(), useStore()];
  const all = usePortfolio().portfolio?.centers;
  const standings = useMemo(() => new Map(all?.map(each => [each.centerId, each])), [all]);
  const figure = (name: keyof Standing) => (each: ListedCenter) =>
    standings.get(each.center.id)?.[name] ?? 0;
  const money = (amount: number) => (all ? formats.money(amount) : '');
  const officerOf = ({center}: ListedCenter) => book.get('officer', center.officerId);
  const lacksOfficer = (each: ListedCenter) =>
    officerOf(each)?.active === false && !each.center.closed;

  function officerText(each: ListedCenter) {
    const {name = ''} = officerOf(each) ?? {};
    return lacksOfficer(each) ? t('centers.detail.officerInactive', {name}) : name;
  }

  return (
    <Table<ListedCenter>
      label={t('centers.title')}
      subject={subject}
      rows={listed}
      keyOf={({center}) => center.id}
      onOpen={({center}) => stack.navigate('Center', {centerId: center.id})}
      columns={[
        {title: t('reports.center'), text: ({center}) => center.name, cell: nameOf, share: 1.3},
        {
          title: t('reports.centers.village'),
          text: ({center}) => center.village ?? '',
          needsRoom: true,
        },
        {
          title: t('reports.officer'),
          text: officerText,
          tone: each => (lacksOfficer(each) ? 'warning' : undefined),
        },
        {
          title: t('reports.centers.next'),
          text: each => nextSlotText(each, today, formats),
          sortBy: ({nextOn, center}) => (nextOn ? nextOn + center.meetingTime : ''),
          tone: ({nextOn}) => (nextOn === today ? 'success' : undefined),
          share: 1.3,
        },
        figureColumn(t('reports.centers.clients'), each => each.openClients, formats.number, {
          share: 0.7,
        }),
        figureColumn(t('reports.principal'), figure('principalOutstanding'), money, {
          share: 1.3,
          needsRoom: true,
        }),
        figureColumn(t('reports.arrears.amount'), figure('arrears'), money, {
          tone: each => (figure('arrears')(each) > 0 ? 'danger' : 'neutral'),
        }),
      ]}
    />
  );
}
