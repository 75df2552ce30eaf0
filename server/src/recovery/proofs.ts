import {createCipheriv, createDecipheriv, createHmac} from 'node:crypto';
import {deflateRawSync, inflateRawSync} from 'node:zlib';
import type {Officer} from '@field/core/branch/officer';
import type {SessionOrigin} from '../auth/tables';
import type {Author} from '../store/columns';
import type {BranchRow} from '../store/tables';
import type {Caller} from '../auth/caller';

/** For each epoch, the last of its numbered pushes that the branch holds: a version vector. */
export type Heads = Record<string, {number: number; officerId: string}>;

export type LoggedUnit = {
  digest: string;
  /** A digest of the values that the unit replaced, if it replaced any. */
  replaced?: string;
  isHeld?: true;
};

/** What the server took from one push, and its place in the branch's order. */
export type LoggedPush = {
  epoch: string;
  number: number;
  after: Heads;
  caller: Omit<Caller, 'branchId'>;
  receivedAt: number;
  units: LoggedUnit[];
  /** The changes themselves, where the server made them and so no phone has them. */
  serverChanges?: readonly unknown[];
};

export type Statement =
  | {kind: 'push'; push: LoggedPush}
  | {kind: 'checkpoint'; officerId: string; heads: Heads}
  | {kind: 'session'; origin: SessionOrigin}
  | {kind: 'officers'; officers: (Officer & Author)[]};

type Signer = Pick<BranchRow, 'id' | 'secret'>;

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const keyedDigest = ({secret}: Signer, purpose: string, content = '') =>
  createHmac('sha256', secret).update(`${purpose}/${content}`).digest();

/**
 * A proof is a statement that a phone can keep, but neither read nor alter. Its nonce follows from
 * its content, so that an unchanged statement gives the same proof.
 */
export function prove(branch: Signer, statement: Statement): string {
  const text = JSON.stringify(statement);
  const nonce = keyedDigest(branch, 'nonce', text).subarray(0, NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyedDigest(branch, 'proofs'), nonce);
  const parts = [nonce, cipher.update(deflateRawSync(text)), cipher.final(), cipher.getAuthTag()];
  return `${Buffer.concat(parts).toString('base64url')}.${branch.id}`;
}

export const branchIdOf = (proof: string) => /\.([\w-]+)$/.exec(proof)?.[1] ?? '';

/** Gives nothing for a proof that this branch did not make. */
export function statementIn(branch: Signer, proof: string): Statement | undefined {
  const bytes = Buffer.from(proof.split('.', 1).join(), 'base64url');
  try {
    const [key, nonce] = [keyedDigest(branch, 'proofs'), bytes.subarray(0, NONCE_BYTES)];
    const decipher = createDecipheriv(CIPHER, key, nonce, {authTagLength: TAG_BYTES});
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(inflateRawSync(Buffer.concat(parts)).toString());
  } catch {
    return undefined;
  }
}
