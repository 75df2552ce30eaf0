import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Client} from '@field/core/entities/client';
import {Avatar} from '../../../components/Avatar';
import {Row} from '../../../components/layout';
import {Pill, StatusPill} from '../../../components/Pill';
import {SyncMark} from '../../../components/records/SyncMark';
import {ListRow} from '../../../components/rows';
import {useStack} from '../../../navigation/useStack';

type Props = {client: Client; isLeader?: boolean; action?: ReactNode};

export function MemberRow({client, isLeader, action}: Props) {
  const {t} = useTranslation();
  const stack = useStack();
  return (
    <ListRow
      leading={<Avatar name={client.displayName} size={40} />}
      title={client.displayName}
      action={action}
      onPress={() => stack.navigate('Client', {clientId: client.id})}>
      <Row wrap gap="xs">
        {isLeader && <Pill label={t('groups.leader')} />}
        {client.status !== 'active' && <StatusPill status={client.status} />}
        <SyncMark id={client.id} />
      </Row>
    </ListRow>
  );
}
