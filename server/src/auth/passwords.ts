import {randomInt} from 'node:crypto';
import {normalizePassword} from '@field/core/protocol/passwords';
import {hash, verify} from '@node-rs/argon2';
import {newSecret} from './secrets';

/** The library's defaults are argon2id with 19 MiB and two passes, as OWASP advises. */
export const hashPassword = (password: string) => hash(normalizePassword(password));

let decoyHash: Promise<string> | undefined;

/** Takes as long without an account as with one, so that timing reveals no username. */
export async function isPasswordOf(passwordHash: string | undefined, password: string) {
  const decoy = await (decoyHash ??= hashPassword(newSecret()));
  return verify(passwordHash ?? decoy, normalizePassword(password));
}

const UNMISTAKABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** As it was issued, whatever the case, spaces and dashes that it was typed with. */
export const asOneTimePassword = (typed: string) =>
  normalizePassword(typed)
    .toLowerCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/.{4}(?!$)/g, '$&-');

/** Easy to read out over a phone, such as `k7mp-x3qa-9tfe`. */
export const newOneTimePassword = () =>
  asOneTimePassword(
    Array.from({length: 12}, () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)]).join(''),
  );
