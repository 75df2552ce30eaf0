import type {StyleProp, ViewStyle} from 'react-native';

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapPin extends MapPoint {
  id: string;
  title: string;
}

/** The view opens on everything given. Change its `key` to frame another day's path. */
export interface NativeMapProps {
  lines: readonly (readonly MapPoint[])[];
  pins: readonly MapPin[];
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}
