import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {CameraAccess} from './camera.types';

/** Prompts only if the system has no answer yet. On Android nothing else reveals `blocked`. */
export async function requestCamera(): Promise<CameraAccess> {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  const status = await request(permission).catch(() => 'unavailable' as const);
  return status === 'limited' ? 'granted' : status;
}
