import {randomBytes} from 'node:crypto';
import {secureCode} from '@field/core/testing/aadhaarCodes';
import type {Phone} from './phone';

/** As dense as a real card's, whose photo and signature fill most of it. */
export const denseSecureCode = () => secureCode(undefined, randomBytes(1100).toString('latin1'));

/** In the open scanner. */
export async function choosePictureOf(phone: Phone, code: string) {
  const {default: encodeQR} = await import('qr');
  const buffer = Buffer.from(encodeQR(code, 'gif', {ecc: 'low', scale: 4, border: 4}));
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a picture');
  await (await chooser).setFiles({name: 'card.gif', mimeType: 'image/gif', buffer});
}
