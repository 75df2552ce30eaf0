export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When it arrived, by the phone's clock. */
  at: number;
}

/** `approximate` is a grant too coarse to use. */
export type LocationPermission = 'granted' | 'denied' | 'approximate';
export type LocationAccess = LocationPermission | 'switchedOff';
/** `noSignal` passes by itself; the others need the officer to change a setting. */
export type LocationProblem = Exclude<LocationAccess, 'granted'> | 'noSignal';

export type PositionOutcome = {kind: 'located'; fix: Fix} | {kind: LocationProblem};

/** Starts the hardware, and returns the way to stop it. Only one may run at a time. */
export type StartFixes = (report: (outcome: PositionOutcome) => void) => () => void;

export function located(coords: {
  latitude: number;
  longitude: number;
  accuracy: number;
}): PositionOutcome {
  const {latitude: lat, longitude: lng, accuracy: accuracyM} = coords;
  return {kind: 'located', fix: {lat, lng, accuracyM, at: Date.now()}};
}
