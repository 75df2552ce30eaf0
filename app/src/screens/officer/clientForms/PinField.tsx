import {useState} from 'react';
import {useController} from 'react-hook-form';
import type {Pin} from '@field/core/clients/addressForm';
import {toTypedCoordinates} from '@field/core/values/geo';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {IconLine, ListRow} from '../../../components/rows';
import {toast} from '../../../components/toast/toast';
import {useAction} from '../../../components/useAction';
import {currentPosition} from '../../../device/location';
import type {LocationProblem} from '../../../device/location.types';
import {openSettings} from '../../../device/settings';
import {useTranslation} from '../../../locales/useTranslation';

const ROUGH_M = 100;

type Props = {
  name: string;
  /** Also called when the position comes after the form has closed. */
  onPinned?: (pin: Pin) => void;
};

/** Takes the phone's position in one tap. Its value is a `Pin` or `null`, and it never blocks. */
export function PinField({name, onPinned}: Props) {
  const {t} = useTranslation();
  const {field} = useController({name});
  const [problem, setProblem] = useState<LocationProblem>();
  const pin: Pin | null = field.value;
  const meters = pin?.accuracyM;

  const take = useAction(async () => {
    setProblem(undefined);
    const outcome = await currentPosition({ask: true});
    if (outcome.kind !== 'located') return setProblem(outcome.kind);
    const {lat, lng, accuracyM} = outcome.fix;
    const taken = {lat, lng, accuracyM: Math.ceil(accuracyM)};
    field.onChange(taken);
    onPinned?.(taken);
  });

  async function toSettings() {
    const hasOpened = await openSettings(problem === 'switchedOff' ? 'location' : 'app');
    if (!hasOpened) toast.error(t('clientForms.pin.byHand'));
  }

  const warning = problem ?? (meters && meters > ROUGH_M ? 'rough' : undefined);
  return (
    <Column gap="xs" aria-live="polite">
      {pin && !take.busy ? (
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
                onPress={take.run}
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
          label={t(take.busy ? 'clientForms.pin.taking' : 'clientForms.pin.take')}
          busy={take.busy}
          onPress={take.run}
        />
      )}
      {warning && <IconLine icon="alert" tone="warning" text={t(`clientForms.pin.${warning}`)} />}
      {problem && problem !== 'noSignal' && (
        <Button variant="link" label={t('clientForms.pin.settings')} onPress={toSettings} />
      )}
    </Column>
  );
}
