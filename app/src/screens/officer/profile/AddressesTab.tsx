import {useState} from 'react';
import type {Address} from '@field/core/clients/address';
import {deletion, revision} from '@field/offline/store/edits';
import {isSaved, useBook, useRecord, useStore} from '../../../components/context/storeHooks';
import {Page} from '../../../components/Page';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {useVerdictToast} from '../sync/useVerdictToast';
import {AddressCard} from './AddressCard';
import {addressesOf, addressName} from './clientParts';
import {SuccessorDialog} from './SuccessorDialog';
import {useRemoval} from './useRemoval';

export function AddressesTab({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const {navigate} = useStack();
  const [store, reportVerdict] = [useStore(), useVerdictToast()];
  const remove = useRemoval();
  const center = useRecord('center', useRecord('client', clientId)?.centerId);
  const addresses = useBook(book => addressesOf(book, clientId), [clientId]);
  const [leaving, setLeaving] = useState<Address>();

  async function makePrimary({id}: Address) {
    if (isSaved(await store.save([revision('address', id, {isPrimary: true})])))
      reportVerdict({done: t('profile.addresses.nowPrimary')});
  }

  function askToDelete(address: Address) {
    if (address.isPrimary && addresses.length > 1) return setLeaving(address);
    return remove([deletion('address', address.id)], {
      title: t('profile.addresses.deleteTitle'),
      detail: t('profile.addresses.deleteDetail', {name: addressName(address)}),
      done: t('profile.addresses.deleted'),
    });
  }

  return (
    <Page>
      <LeftOutNotices about={clientId} entities={['address']} />
      <Section
        title={t('profile.addresses.title')}
        add={{
          label: t('profile.addresses.add'),
          onPress: () => navigate('EditAddress', {clientId}),
        }}>
        {addresses.map(address => (
          <AddressCard
            key={address.id}
            address={address}
            center={center}
            onMakePrimary={() => makePrimary(address)}
            onEdit={() => navigate('EditAddress', {clientId, addressId: address.id})}
            onDelete={() => askToDelete(address)}
          />
        ))}
      </Section>
      {leaving && (
        <SuccessorDialog
          primary={leaving}
          others={addresses.filter(({id}) => id !== leaving.id)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
