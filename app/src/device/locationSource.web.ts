import {located, type LocationPermission, type StartFixes} from './location.types';

/** Some browsers grant for one visit, and still report that they would prompt. */
let wasGranted = false;

const isRefusal = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

export async function locationPermission(ask: boolean): Promise<LocationPermission> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  if (state !== 'prompt') {
    return state;
  }
  if (ask) {
    // Asking for a position is the only way to prompt. Its timeout starts after the answer.
    wasGranted = await new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(!isRefusal(error)),
        {timeout: 1000},
      ),
    );
  }
  return wasGranted ? 'granted' : 'denied';
}

export const startFixes: StartFixes = report => {
  const watchId = navigator.geolocation.watchPosition(
    ({coords}) => report(located(coords)),
    error => report({kind: isRefusal(error) ? 'denied' : 'noSignal'}),
    {enableHighAccuracy: true},
  );
  return () => navigator.geolocation.clearWatch(watchId);
};
