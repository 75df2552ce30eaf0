import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {PickedFile} from './files.types';

/** `denied` can be asked again; `blocked` changes only in the settings. */
export type CameraAccess = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface CameraHandle {
  /** A full-size JPEG for `shrinkPhoto`, or null when the camera gave none. Never rejects. */
  capture(): Promise<PickedFile | null>;
}

/** Mount the preview only once access is granted, or it stays black. */
export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  /** Looks for codes, and reports each again and again while it is in view. */
  onCode?: (text: string) => void;
  accessibilityLabel: string;
  /** The camera could not start, for instance because another app holds it. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export const SCAN_INTERVAL_MS = 300;
export const CAPTURE_DEADLINE_MS = 10_000;
