import {useState} from 'react';
import {z} from 'zod';
import {addressForm, BLANK_ADDRESS, toTypedAddress} from '@field/core/clients/addressForm';
import {creation, revision} from '@field/offline/store/edits';
import {Card} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {SwitchField} from '../../../components/form/choiceFields';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {pinWhenFound, usePinSearch} from '../../../components/position/pinSearch';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {AddressFields} from '../clientForms/AddressFields';
import {addressesOf} from './clientParts';
import {EditFrame} from './EditFrame';
import {useOpened} from './useOpened';

const schema = z.object({address: addressForm, isPrimary: z.boolean()});

export function EditAddressScreen({route}: ScreenProps<'EditAddress'>) {
  const {t} = useTranslation();
  const {clientId, addressId} = route.params;
  const store = useStore();
  const opened = useOpened('address', addressId);
  const [newId] = useState(() => store.newIds()());
  const pinSearch = usePinSearch();
  const hasBusiness = addressesOf(store.book, clientId).some(({type}) => type === 'business');
  const form = useSchemaForm(schema, {
    address: opened
      ? toTypedAddress(opened)
      : {...BLANK_ADDRESS, type: hasBusiness ? 'home' : 'business'},
    isPrimary: opened?.isPrimary ?? false,
  });
  return (
    <EditFrame
      title={t(opened ? 'profile.addresses.edit' : 'profile.addresses.add')}
      form={form}
      onSave={({address, isPrimary}, save) =>
        save(
          opened
            ? revision('address', opened.id, {...address, isPrimary}, {opened})
            : creation('address', newId, {...address, isPrimary, clientId}),
        )
      }
      onSaved={ids =>
        pinSearch.coming &&
        pinWhenFound(pinSearch.coming, store, {entity: 'client', id: clientId}, ids)
      }>
      <Card>
        <AddressFields path="address" pinSearch={pinSearch} />
      </Card>
      {!opened?.isPrimary && (
        <Card dense>
          <SwitchField name="isPrimary" label={t('profile.addresses.asPrimary')} />
        </Card>
      )}
    </EditFrame>
  );
}
