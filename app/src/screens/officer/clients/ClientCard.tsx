import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Client} from '@field/core/clients/client';
import {owedBy} from '@field/core/lending/dues';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {useSyncState, useRecord, useStoreValue} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {useDocumentUri} from '../../../components/files/useDocumentUri';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {relativeText} from '../../../components/records/clientName';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {IconLine} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE, space} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** For a `List`'s `rowHeight`. */
export const CLIENT_CARD_HEIGHT = 114;

/** What the client owes, unless the record has news of its own. */
function Standing({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const [formats, mark] = [useFormats(), useSyncState(clientId)];
  const owed = useStoreValue(({book}) => owedBy(book, clientId));
  if (mark || owed === 0) return <SyncBadge id={clientId} />;
  return (
    <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
      {t('clients.owed', {amount: formats.money(owed)})}
    </Text>
  );
}

/** Opens the client's profile. */
export const ClientCard = memo(({client, onPress}: {client: Client; onPress?(): void}) => {
  const {t} = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const photo = useDocumentUri(client.photoDocId);
  const places = [useRecord('center', client.centerId), useRecord('group', client.groupId)];
  const relative = relativeText(client);
  const phone = client.phone ? formats.phone(client.phone) : t('clients.noPhone');
  return (
    <Touchable
      onPress={onPress ?? (() => stack.push('Client', {clientId: client.id}))}
      style={styles.fill}>
      <Card style={styles.card}>
        <Avatar name={client.displayName} uri={photo} />
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {client.displayName}
          </Text>
          <IconLine
            singleLine
            icon={relative ? 'account-multiple' : 'phone'}
            text={relative ?? phone}
          />
          <IconLine
            singleLine
            icon="map-marker"
            text={places.flatMap(place => place?.name ?? []).join(' · ')}
          />
          <Row gap="sm" style={styles.standing}>
            <StatusPill status={client.status} />
            <Standing clientId={client.id} />
          </Row>
        </Column>
        <Icon name="chevron-right" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.md},
  standing: {marginTop: space.xs},
});
