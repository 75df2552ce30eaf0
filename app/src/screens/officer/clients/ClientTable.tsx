import type {Client} from '@field/core/clients/client';
import {owedBy} from '@field/core/lending/dues';
import {Avatar} from '../../../components/Avatar';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {useDocumentUri} from '../../../components/files/useDocumentUri';
import {Column, Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {figureColumn, type TableColumn} from '../../../components/table/columns';
import {Table} from '../../../components/table/Table';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {dotted} from '../centers/meetingText';

function Name({client}: {client: Client}) {
  const {id, displayName, photoDocId, memberNumber, relativeName} = client;
  const knownBy = dotted(memberNumber, relativeName);
  return (
    <Row grow>
      <Avatar name={displayName} uri={useDocumentUri(photoDocId)} size={36} />
      <Column grow gap="none">
        <Text variant="label" tone="primary">
          {displayName}
        </Text>
        {!!knownBy && <Text variant="caption">{knownBy}</Text>}
        <SyncBadge id={id} />
      </Column>
    </Row>
  );
}

const nameOf = (client: Client) => <Name client={client} />;
const statusOf = ({status}: Client) => <StatusPill status={status} />;

export function ClientTable({clients, subject}: {clients: readonly Client[]; subject: string}) {
  const {t} = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const columns = useBook(
    (book): TableColumn<Client>[] => [
      {title: t('reports.client'), text: client => client.displayName, cell: nameOf, share: 2},
      {
        title: t('reports.phone'),
        text: ({phone}) => (phone ? formats.phone(phone) : ''),
        share: 1.2,
      },
      {
        title: t('reports.center'),
        text: ({centerId}) => book.get('center', centerId)?.name ?? '',
        share: 1.2,
      },
      {
        title: t('reports.group'),
        text: ({groupId}) => book.get('group', groupId)?.name ?? '',
        needsRoom: true,
      },
      {
        title: t('reports.status'),
        text: ({status}) => t(`words.status.${status}`),
        cell: statusOf,
        share: 0.9,
      },
      figureColumn(t('reports.owed'), ({id}) => owedBy(book, id), formats.money, {share: 1.1}),
    ],
    [t, formats],
  );
  return (
    <Table
      label={t('clients.title')}
      rows={clients}
      {...{columns, subject}}
      keyOf={client => client.id}
      onOpen={({id}) => stack.push('Client', {clientId: id})}
    />
  );
}
