import type {TypedAddress} from '@field/core/clients/addressForm';
import {suggestVillages} from '@field/core/clients/villages';
import {ADDRESS_TYPES} from '@field/core/clients/address';
import {Chip, ChipRow} from '../../../components/Chip';
import {useBook} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {TextField} from '../../../components/form/TextField';
import type {PinSearch} from '../../../components/position/pinSearch';
import {useTranslation} from '../../../locales/useTranslation';
import {PinField} from './PinField';
import {useSection} from './useSection';

function VillageSuggestions({path}: {path?: string}) {
  const {t} = useTranslation();
  const {typed, set} = useSection<TypedAddress>(path);
  const villages = useBook(book => suggestVillages(book, typed), [typed.village, typed.district]);
  if (villages.length === 0) return null;
  return (
    <ChipRow role="group" aria-label={t('clientForms.knownVillages')}>
      {villages.map(({village, district}) => (
        <Chip
          key={`${village}\n${district}`}
          label={t('clientForms.village', {village, district})}
          onPress={() => {
            set('village', village);
            set('district', district);
          }}
        />
      ))}
    </ChipRow>
  );
}

type Props = {path?: string; autoFocus?: 'village' | 'line'; pinSearch: PinSearch};

/** Its schema is `addressForm`. `path` is where its values sit, if not at the top of the form. */
export function AddressFields({path, autoFocus, pinSearch}: Props) {
  const {t} = useTranslation();
  const {nameOf} = useSection<TypedAddress>(path);
  const text = (field: Exclude<keyof TypedAddress, 'type' | 'pin'>) =>
    ({
      name: nameOf(field),
      label: t(`records.field.${field}`),
      autoCapitalize: 'words',
      autoFocus: autoFocus === field,
    }) as const;
  return (
    <>
      <ChoiceChips
        required
        name={nameOf('type')}
        label={t('records.field.type')}
        options={ADDRESS_TYPES.map(value => ({value, label: t(`words.addressType.${value}`)}))}
      />
      <PinField name={nameOf('pin')} search={pinSearch} />
      <TextField
        {...text('village')}
        required
        icon="home-group"
        below={<VillageSuggestions path={path} />}
      />
      <TextField {...text('district')} required icon="map" />
      <TextField {...text('line')} icon="home" />
      <TextField {...text('landmark')} icon="sign-direction" />
      <TextField {...text('postalCode')} icon="mailbox" autoCapitalize="characters" />
    </>
  );
}
