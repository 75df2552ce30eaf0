import {StyleSheet, View} from 'react-native';
import {isMapAvailable, NativeMap} from '../../device/map';
import type {MapPin, NativeMapProps} from '../../device/map.types';
import {useTranslation} from '../../locales/useTranslation';
import {useIsOnline} from '../context/storeHooks';
import {colors, radius} from '../theme';
import {PlainCanvas} from './PlainCanvas';

type Props = {
  lines?: NativeMapProps['lines'];
  pins: readonly MapPin[];
  label?: string;
  height?: number;
};

/** The phone's map where it has one and can fetch tiles, and otherwise a plain canvas. */
export function PlaceMap({lines = [], pins, label, height = 160}: Props) {
  const {t} = useTranslation();
  const Drawing = useIsOnline() && isMapAvailable ? NativeMap : PlainCanvas;
  const first = lines[0]?.[0] ?? pins[0];
  if (!first) return null;
  return (
    <View style={[styles.frame, {height}]}>
      <Drawing
        key={`${first.lat} ${first.lng}`}
        lines={lines}
        pins={pins}
        accessibilityLabel={label ?? t('map.of', {places: pins.map(pin => pin.title).join(', ')})}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.neutralTint},
  fill: {flex: 1},
});
