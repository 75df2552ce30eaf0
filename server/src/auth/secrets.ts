import {createHash, randomBytes} from 'node:crypto';

/** Hexadecimal, so that a token never starts with a dash on a command line. */
export const newSecret = () => randomBytes(16).toString('hex');

/** How tokens are stored, and also PKCE's S256. */
export const sha256 = (text: string) => createHash('sha256').update(text).digest('base64url');
