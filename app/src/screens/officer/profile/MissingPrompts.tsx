import type {Client} from '@field/core/clients/client';
import {hasOnlyMaskedNumbers} from '@field/core/clients/identifier';
import {expiryState} from '@field/core/values/identifiers';
import {Chip, ChipRow} from '../../../components/Chip';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {addressesOf, identifierName, identifiersOf} from './clientParts';
import {useClientPhoto} from './useClientPhoto';

/** What the client's record lacks, each leading to its fix. It draws nothing for a complete one. */
export function MissingPrompts({client: {id: clientId, photoDocId}}: {client: Client}) {
  const {t} = useTranslation();
  const {navigate} = useStack();
  const [today, {country}] = [useToday(), useBranch()];
  const {take, cameraScreen} = useClientPhoto(clientId);
  const {unpinned, expired, lacksCard} = useBook(
    book => ({
      unpinned: addressesOf(book, clientId).find(each => each.isPrimary && each.lat === undefined),
      lacksCard: hasOnlyMaskedNumbers(book, clientId),
      expired: identifiersOf(book, clientId).filter(
        ({expiry}) => expiryState(expiry, today) === 'expired',
      ),
    }),
    [clientId, today],
  );
  if (photoDocId && !unpinned && !lacksCard && expired.length === 0) return null;
  return (
    <Column gap="none">
      <Text variant="detail">{t('profile.missing.title')}</Text>
      <ChipRow>
        {!photoDocId && <Chip icon="camera" label={t('profile.missing.photo')} onPress={take} />}
        {unpinned && (
          <Chip
            icon="crosshairs-gps"
            label={t('profile.missing.pin')}
            onPress={() => navigate('EditAddress', {clientId, addressId: unpinned.id})}
          />
        )}
        {lacksCard && (
          <Chip
            icon="card-account-details"
            label={t('clientForms.masked.secondCard')}
            onPress={() => navigate('EditIdentifier', {clientId})}
          />
        )}
        {expired.map(identifier => (
          <Chip
            key={identifier.id}
            icon="calendar-alert"
            label={t('profile.missing.renew', {name: identifierName(identifier, country)})}
            onPress={() => navigate('EditIdentifier', {clientId, identifierId: identifier.id})}
          />
        ))}
      </ChipRow>
      {cameraScreen}
    </Column>
  );
}
