import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Identifier} from '@field/core/clients/identifier';
import {expiryState, groupIdentifier, maskIdentifier} from '@field/core/values/identifiers';
import {deletion} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {useSyncState} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {FileViewer} from '../../../components/files/FileViewer';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {Pill} from '../../../components/Pill';
import {SyncLink} from '../../../components/records/SyncBadge';
import {FactRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {identifierName} from './clientParts';
import {useRemoval} from './useRemoval';

export function IdentifierRow({identifier}: {identifier: Identifier}) {
  const {t} = useTranslation();
  const {navigate} = useStack();
  const {country} = useBranch();
  const remove = useRemoval();
  const [isWhole, setWhole] = useState(false);
  useFocusEffect(useCallback(() => () => setWhole(false), []));

  const {id, clientId, type} = identifier;
  const name = identifierName(identifier, country);
  const masked = maskIdentifier(type, identifier.value, country);
  const value = isWhole ? groupIdentifier(type, identifier.value, country) : masked;

  const askToDelete = () =>
    remove([deletion('identifier', id)], {
      title: t('profile.identifiers.deleteTitle'),
      detail: t('profile.identifiers.deleteDetail', {name, value: masked}),
      done: t('profile.identifiers.deleted'),
    });

  return (
    <Column gap="none" role="group" aria-label={name}>
      <Row gap="xs" style={styles.main}>
        <Column grow>
          <Touchable
            aria-label={t(`profile.identifiers.${isWhole ? 'hide' : 'show'}`, {name, value})}
            onPress={() => setWhole(!isWhole)}>
            <FactRow
              icon={type === 'passport' ? 'passport' : 'card-account-details'}
              label={name}
              value={value}
              trailing={<Icon name={isWhole ? 'eye-off-outline' : 'eye-outline'} tone="primary" />}
            />
          </Touchable>
        </Column>
        <OverflowMenu
          label={t('profile.identifiers.actions', {name})}
          choices={[
            {
              icon: 'pencil',
              label: t('common.edit'),
              onPress: () => navigate('EditIdentifier', {clientId, identifierId: id}),
            },
            {icon: 'delete', tone: 'danger', label: t('common.delete'), onPress: askToDelete},
          ]}
        />
      </Row>
      <Remarks identifier={identifier} name={name} />
    </Column>
  );
}

function Remarks({identifier, name}: {identifier: Identifier; name: string}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const {id, expiry, unverified, scanDocId} = identifier;
  const state = expiryState(expiry, useToday());
  const mark = useSyncState(id);
  const [isScanOpen, setScanOpen] = useState(false);
  if (!expiry && !unverified && !scanDocId && !mark) return null;
  return (
    <Row wrap gap="sm" style={[styles.remarks, !scanDocId && styles.spaced]}>
      {state !== 'valid' && (
        <Pill
          label={t(`profile.identifiers.mark.${state}`)}
          tone={state === 'expired' ? 'danger' : 'warning'}
        />
      )}
      {!!expiry && (
        <Text variant="detail">
          {t(`profile.identifiers.${state}`, {date: formats.date(expiry)})}
        </Text>
      )}
      {unverified && <Pill label={t('profile.identifiers.mark.unverified')} tone="warning" />}
      <SyncLink id={id} />
      {!!scanDocId && (
        <Button
          variant="link"
          icon="image-outline"
          label={t('profile.identifiers.viewScan')}
          spokenLabel={t('profile.identifiers.viewScanOf', {name})}
          onPress={() => setScanOpen(true)}
        />
      )}
      {isScanOpen && (
        <FileViewer source={scanDocId} title={name} onClose={() => setScanOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {marginRight: -space.md},
  // In line with the number, past its icon.
  remarks: {marginLeft: space.xl + space.md},
  spaced: {paddingBottom: space.md},
});
