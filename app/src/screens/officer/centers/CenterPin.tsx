import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Center} from '@field/core/centers/center';
import {
  compassDirection,
  metersBetween,
  type Point,
  toTypedCoordinates,
} from '@field/core/values/geo';
import {Button} from '../../../components/Button';
import {useFormats} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {distanceText} from '../../../components/map/distanceText';
import {PlaceMap} from '../../../components/map/PlaceMap';
import {ListRow} from '../../../components/rows';
import {space} from '../../../components/theme';
import type {Fix} from '../../../device/location.types';
import {useTranslation} from '../../../locales/useTranslation';
import {PinDialog} from './PinDialog';
import {useWhereabouts} from './useWhereabouts';

/** Closer than this, a direction says more about the GPS than about the way. */
const ARRIVED_M = 25;

export function CenterPin({center}: {center: Center}) {
  const {t} = useTranslation();
  const [isPinning, setPinning] = useState(false);
  const {lat, lng} = center;
  const edit = () => setPinning(true);
  return (
    <>
      {lat === undefined || lng === undefined ? (
        <ListRow
          icon="map-marker-question"
          iconTone="warning"
          title={t('centers.pin.missing')}
          detail={t('centers.pin.missingDetail')}
          action={<Button variant="outline" label={t('centers.pin.set')} onPress={edit} />}
        />
      ) : (
        <Column gap="none" style={styles.pinned}>
          <PlaceMap height={120} pins={[{id: center.id, title: center.name, lat, lng}]} />
          <WayThere pin={{lat, lng}} accuracyM={center.accuracyM} onMove={edit} />
        </Column>
      )}
      {isPinning && <PinDialog center={center} onClose={() => setPinning(false)} />}
    </>
  );
}

function WayThere({pin, accuracyM, onMove}: {pin: Point; accuracyM?: number; onMove(): void}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const {fix, problem, allow} = useWhereabouts();
  const isBlocked = !!problem && problem !== 'noSignal';
  const coordinates = toTypedCoordinates(pin);

  function wayFrom(here: Fix) {
    const meters = metersBetween(here, pin);
    if (meters <= ARRIVED_M) return t('centers.pin.here');
    const distance = distanceText(meters, formats);
    const direction = t(`centers.pin.direction.${compassDirection(here, pin)}`);
    return t('centers.pin.away', {distance, direction});
  }

  const waiting = isBlocked ? 'blocked' : problem ? 'noSignal' : 'locating';
  return (
    <>
      <ListRow
        icon="map-marker-distance"
        iconTone="success"
        title={fix ? wayFrom(fix) : t(`centers.pin.${waiting}`)}
        detail={
          accuracyM === undefined
            ? coordinates
            : t('centers.pin.accuracy', {coordinates, meters: Math.round(accuracyM)})
        }
        action={<Button variant="link" label={t('centers.pin.move')} onPress={onMove} />}
      />
      {isBlocked && (
        <Button
          variant="outline"
          icon="crosshairs-gps"
          label={t('centers.pin.allow')}
          onPress={allow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({pinned: {paddingTop: space.md}});
