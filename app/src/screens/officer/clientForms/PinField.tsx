import {useState} from 'react';
import {useController} from 'react-hook-form';
import type {Pin} from '@field/core/clients/addressForm';
import {toTypedCoordinates} from '@field/core/values/geo';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {type PinSearch, useSearchEnd} from '../../../components/position/pinSearch';
import {IconLine, ListRow} from '../../../components/rows';
import {toast} from '../../../components/toast/toast';
import type {LocationProblem} from '../../../device/location.types';
import {openSettings} from '../../../device/settings';
import {useTranslation} from '../../../locales/useTranslation';

const ROUGH_M = 100;

/** Takes the phone's position in one tap. Its value is a `Pin` or `null`, and it never blocks. */
export function PinField({name, search}: {name: string; search: PinSearch}) {
  const {t} = useTranslation();
  const {field} = useController({name});
  const [problem, setProblem] = useState<LocationProblem>();
  const pin: Pin | null = field.value;
  const meters = pin?.accuracyM;
  const isSearching = !!search.coming;
  useSearchEnd(search.coming, outcome => {
    setProblem(outcome.problem);
    if (outcome.pin) field.onChange(outcome.pin);
  });

  function take() {
    setProblem(undefined);
    search.start();
  }

  async function toSettings() {
    const hasOpened = await openSettings(problem === 'switchedOff' ? 'location' : 'app');
    if (!hasOpened) toast.error(t('clientForms.pin.byHand'));
  }

  const warning = problem ?? (meters && meters > ROUGH_M ? 'rough' : undefined);
  return (
    <Column gap="xs" aria-live="polite">
      {pin && !isSearching ? (
        <ListRow
          icon="map-marker-check"
          iconTone="success"
          title={meters ? t('clientForms.pin.takenWithin', {meters}) : t('clientForms.pin.taken')}
          detail={toTypedCoordinates(pin)}
          action={
            <Row gap="none">
              <IconButton
                icon="crosshairs-gps"
                tone="primary"
                label={t('clientForms.pin.again')}
                onPress={take}
              />
              <IconButton
                icon="close"
                tone="neutral"
                label={t('clientForms.pin.remove')}
                onPress={() => field.onChange(null)}
              />
            </Row>
          }
        />
      ) : (
        <Button
          variant="outline"
          icon="crosshairs-gps"
          label={t(isSearching ? 'clientForms.pin.taking' : 'clientForms.pin.take')}
          busy={isSearching}
          onPress={take}
        />
      )}
      {warning && <IconLine icon="alert" tone="warning" text={t(`clientForms.pin.${warning}`)} />}
      {problem && problem !== 'noSignal' && (
        <Button variant="link" label={t('clientForms.pin.settings')} onPress={toSettings} />
      )}
    </Column>
  );
}
