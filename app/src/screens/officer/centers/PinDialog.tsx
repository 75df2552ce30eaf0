import {useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {PIN_SOURCES, pinForm, type TypedPin} from '@field/core/centers/forms';
import {pinOf} from '@field/core/clients/addressForm';
import type {Center} from '@field/core/centers/center';
import {schemaByInput, unused} from '@field/core/clients/formSchema';
import {toTypedCoordinates} from '@field/core/values/geo';
import {revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {type PinSearch, pinWhenFound, usePinSearch} from '../../../components/position/pinSearch';
import {useTranslation} from '../../../locales/useTranslation';
import {PinField} from '../clientForms/PinField';

type PinFields = z.output<typeof pinForm>;

export function PinDialog({center, onClose}: {center: Center; onClose(): void}) {
  const {t} = useTranslation();
  const store = useStore();
  const pin = pinOf(center);
  const coordinates = pin ? toTypedCoordinates(pin) : '';
  const defaults: TypedPin = {source: 'here', pin: null, coordinates};
  const sources = PIN_SOURCES.filter(source => pin || source !== 'none');
  const search = usePinSearch();
  const {coming} = search;
  // Save does not wait for a position that is on its way.
  const schema = schemaByInput<TypedPin, PinFields | null>(({source}) =>
    coming && source === 'here' ? unused : pinForm,
  );

  async function save(fields: PinFields | null) {
    if (fields) return store.save([revision('center', center.id, fields)]);
    if (coming) void pinWhenFound(coming, store, {entity: 'center', id: center.id});
    return {ok: true} as const;
  }

  return (
    <FormDialog
      title={t('centers.pin.title', {name: center.name})}
      tone="success"
      schema={schema}
      defaults={defaults}
      onSave={save}
      onClose={onClose}>
      <ChoiceChips
        name="source"
        label={t('centers.pin.source')}
        options={sources.map(value => ({value, label: t(`centers.pin.sources.${value}`)}))}
      />
      <PinSource search={search} />
    </FormDialog>
  );
}

function PinSource({search}: {search: PinSearch}) {
  const {t} = useTranslation();
  const source = useWatch<TypedPin>({name: 'source'});
  if (source === 'none') return null;
  if (source === 'here') return <PinField name="pin" search={search} />;
  return (
    <TextField
      required
      autoFocus
      name="coordinates"
      icon="map-marker"
      label={t('centers.pin.coordinates')}
      hint={t('centers.pin.coordinatesHint')}
    />
  );
}
