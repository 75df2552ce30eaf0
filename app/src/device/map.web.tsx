import type {NativeMapProps} from './map.types';

/** A browser has no map tiles, so the path is drawn on the plain canvas. */
export const isMapAvailable: boolean = false;

export function NativeMap(_props: NativeMapProps) {
  return null;
}
