import type {CameraAccess} from './camera.types';

export async function requestCamera(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({video: true});
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    // A browser remembers a refusal, and does not ask again.
    const isRefused = error instanceof DOMException && error.name === 'NotAllowedError';
    return isRefused ? 'blocked' : 'unavailable';
  }
}

export const isCameraAllowed = async () => (await requestCamera()) === 'granted';
