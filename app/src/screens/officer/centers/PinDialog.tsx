import {useWatch} from 'react-hook-form';
import {PIN_SOURCES, pinForm, type TypedPin} from '@field/core/centers/forms';
import {pinOf} from '@field/core/clients/addressForm';
import type {Center} from '@field/core/centers/center';
import {toTypedCoordinates} from '@field/core/values/geo';
import {revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {usePinSearch} from '../../../components/position/pinSearch';
import {useTranslation} from '../../../locales/useTranslation';
import {PinField} from '../clientForms/PinField';

export function PinDialog({center, onClose}: {center: Center; onClose(): void}) {
  const {t} = useTranslation();
  const store = useStore();
  const pin = pinOf(center);
  const coordinates = pin ? toTypedCoordinates(pin) : '';
  const defaults: TypedPin = {source: 'here', pin: null, coordinates};
  const sources = PIN_SOURCES.filter(source => pin || source !== 'none');
  return (
    <FormDialog
      title={t('centers.pin.title', {name: center.name})}
      tone="success"
      schema={pinForm}
      defaults={defaults}
      onSave={fields => store.save([revision('center', center.id, fields)])}
      onClose={onClose}>
      <ChoiceChips
        name="source"
        label={t('centers.pin.source')}
        options={sources.map(value => ({value, label: t(`centers.pin.sources.${value}`)}))}
      />
      <PinSource />
    </FormDialog>
  );
}

function PinSource() {
  const {t} = useTranslation();
  const source = useWatch<TypedPin>({name: 'source'});
  const search = usePinSearch();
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
