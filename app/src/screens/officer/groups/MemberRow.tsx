import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Client} from '@field/core/clients/client';
import {Avatar} from '../../../components/Avatar';
import {Row} from '../../../components/layout';
import {Pill, StatusPill} from '../../../components/Pill';
import {relativeText} from '../../../components/records/clientName';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {space} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

type Props = {client: Client; isLeader?: boolean; action?: ReactNode};

export function MemberRow({client, isLeader, action}: Props) {
  const {t} = useTranslation();
  const stack = useStack();
  const hasPill = isLeader || client.status !== 'active';
  return (
    <ListRow
      leading={<Avatar name={client.displayName} size={40} />}
      title={client.displayName}
      detail={relativeText(client)}
      action={action}
      onPress={() => stack.navigate('Client', {clientId: client.id})}>
      <Row wrap gap="xs" style={hasPill && styles.pills}>
        {isLeader && <Pill label={t('groups.leader')} />}
        {client.status !== 'active' && <StatusPill status={client.status} />}
        <SyncBadge id={client.id} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({pills: {marginTop: space.xs}});
