import {Platform} from 'react-native';

/** The make and model, by which an administrator tells an officer's phones apart. */
export function deviceName(): string | undefined {
  if (Platform.OS === 'android')
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return undefined;
}
