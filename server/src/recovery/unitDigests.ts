import type {Book} from '@field/core/records/book';
import {formerValues} from '@field/core/protocol/payload';
import {entityOf} from '@field/core/entities';
import {stringify} from 'safe-stable-stringify';
import type {BranchRow} from '../store/tables';
import type {Item} from '../sync/readChanges';
import {keyedDigest} from './proofs';

/** Short, since every push's reply carries them. They are keyed, so each guess costs a request. */
const DIGEST_BYTES = {unit: 9, replaced: 6};

const digestOf = (branch: BranchRow, purpose: keyof typeof DIGEST_BYTES, values: unknown[]) =>
  keyedDigest(branch, purpose, stringify(values)).toString('base64url', 0, DIGEST_BYTES[purpose]);

/** Of the changes as they were sent, since a later release may normalise them in another way. */
export const unitDigest = (branch: BranchRow, unit: readonly Item[]) =>
  digestOf(
    branch,
    'unit',
    unit.map(({sent}) => ({...sent, unit: undefined, after: undefined, former: undefined})),
  );

/** Of the values in the book that a unit would replace. */
export function replacedDigest(branch: BranchRow, unit: readonly Item[], book: Book) {
  const replaced = unit.flatMap(({change}) => {
    if (!change || change.op === 'create') return [];
    const {entity, recordId, payload} = change;
    const fields = payload ?? entityOf(entity).schema.shape;
    const values = Object.entries(formerValues(fields, book.get(entity, recordId) ?? {}));
    return Object.fromEntries(values.filter(([, value]) => value !== null));
  });
  return replaced.length > 0 ? digestOf(branch, 'replaced', replaced) : undefined;
}
