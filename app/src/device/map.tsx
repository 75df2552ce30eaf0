import {Platform} from 'react-native';
import MapView, {Marker, Polyline} from 'react-native-maps';
import {colors} from '../components/theme';
import {buildSettings} from './buildSettings';
import type {MapPoint, NativeMapProps} from './map.types';

/** Apple Maps needs no key. On Android, mounting a map without one crashes the app. */
export const isMapAvailable: boolean = Platform.OS === 'ios' || buildSettings.hasMapsKey;

const MARGIN = 1.4;
/** About 500 m, so that a lone pin shows its surroundings. */
const MIN_SPAN_DEGREES = 0.005;

const toCoordinate = ({lat, lng}: MapPoint) => ({latitude: lat, longitude: lng});

function extent(degrees: number[]) {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max((most - least) * MARGIN, MIN_SPAN_DEGREES)] as const;
}

export function NativeMap({lines, pins, accessibilityLabel, style}: NativeMapProps) {
  const points = [...lines.flat(), ...pins];
  if (!isMapAvailable || points.length === 0) {
    return null;
  }
  const [latitude, latitudeDelta] = extent(points.map(point => point.lat));
  const [longitude, longitudeDelta] = extent(points.map(point => point.lng));

  return (
    <MapView
      accessibilityLabel={accessibilityLabel}
      initialRegion={{latitude, longitude, latitudeDelta, longitudeDelta}}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      style={style}>
      {lines
        .filter(line => line.length > 1)
        .map((line, index) => (
          <Polyline
            key={index}
            coordinates={line.map(toCoordinate)}
            strokeColor={colors.primary}
            strokeWidth={4}
          />
        ))}
      {pins.map(pin => (
        <Marker key={pin.id} coordinate={toCoordinate(pin)} title={pin.title} />
      ))}
    </MapView>
  );
}
