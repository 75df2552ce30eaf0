import type {CryptoPort} from '@field/offline/vault/ports';
import {bufferToString, stringToBuffer, subtle} from 'react-native-quick-crypto';
import {randomBytes} from './random';

export const cryptoPort: CryptoPort = {
  subtle,
  randomBytes,
  toBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),
  toText: bufferToString,
};
