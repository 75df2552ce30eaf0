import {getFSInfo} from '@dr.pogodin/react-native-fs';
import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import {requestNotifications} from 'react-native-permissions';
import type {PhoneState} from './phoneState.types';

/** iOS tracks with no notification, and has no battery setting for one app. */
const onAndroid = (read: () => Promise<boolean>) => async () =>
  Platform.OS === 'android' ? read() : undefined;

export const phoneState: PhoneState = {
  system:
    Platform.OS === 'android' ? `Android ${Platform.constants.Release}` : `iOS ${Platform.Version}`,
  freeBytes: async () => (await getFSInfo()).freeSpace,
  mayNotify: onAndroid(async () => (await requestNotifications()).status === 'granted'),
  isBatteryRestricted: onAndroid(() => notifee.isBatteryOptimizationEnabled()),
};
