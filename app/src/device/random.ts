import 'react-native-get-random-values';

declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

/** Up to 65,536 bytes from the system's secure generator. */
export function randomBytes(count: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(count));
}
