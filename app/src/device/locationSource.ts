import Geolocation, {type GeolocationError} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {
  located,
  type LocationPermission,
  type LocationProblem,
  type StartFixes,
} from './location.types';

const MAX_AGE_MS = 30_000;
const INTERVAL_MS = 5_000;
const PERMISSION_DENIED = 1;
/** Android reports a disabled provider under the same code as a lost signal. */
const SWITCHED_OFF = /FusedLocationProvider\/settings|No location provider available/;

async function androidPermission(ask: boolean): Promise<LocationPermission> {
  const {ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse} = PERMISSIONS.ANDROID;
  // Android 12 and later ignore a request for fine location that does not include coarse.
  const statuses = await (ask ? requestMultiple : checkMultiple)([fine, coarse]);
  if (statuses[fine] === 'granted') {
    return 'granted';
  }
  return statuses[coarse] === 'granted' ? 'approximate' : 'denied';
}

async function iosPermission(ask: boolean): Promise<LocationPermission> {
  if ((await (ask ? request : check)(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== 'granted') {
    return 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

export function locationPermission(ask: boolean): Promise<LocationPermission> {
  return (Platform.OS === 'ios' ? iosPermission : androidPermission)(ask).catch(() => 'denied');
}

function problemOf({code, message}: GeolocationError): LocationProblem {
  if (code === PERMISSION_DENIED) {
    return 'denied';
  }
  return SWITCHED_OFF.test(message) ? 'switchedOff' : 'noSignal';
}

export const startFixes: StartFixes = report => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // Falls back to Android's own provider on a phone without Play services.
    locationProvider: 'playServices',
  });
  const watchId = Geolocation.watchPosition(
    ({coords, timestamp}) => {
      // iOS starts with its last known position however old, and marks an invalid one as negative.
      const isStale = Platform.OS === 'ios' && Date.now() - timestamp > MAX_AGE_MS;
      if (!isStale && coords.accuracy >= 0) {
        report(located(coords));
      }
    },
    error => report({kind: problemOf(error)}),
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: INTERVAL_MS,
      fastestInterval: INTERVAL_MS,
      maximumAge: MAX_AGE_MS,
    },
  );
  return () => Geolocation.clearWatch(watchId);
};
