import {Platform} from 'react-native';
import {check, PERMISSIONS, request} from 'react-native-permissions';
import type {CameraAccess} from './camera.types';

const permission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

/** Prompts only if the system has no answer yet. On Android nothing else reveals `blocked`. */
export async function requestCamera(): Promise<CameraAccess> {
  const status = await request(permission()).catch(() => 'unavailable' as const);
  return status === 'limited' ? 'granted' : status;
}

/** For a return to the foreground, which on Android every request itself causes. */
export const isCameraAllowed = async (): Promise<boolean> =>
  (await check(permission()).catch(() => undefined)) === 'granted';
