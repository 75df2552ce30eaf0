import type {Profile} from '@field/core/branch';
import {applyChange} from '@field/core/changes/apply';
import {Book} from '@field/core/changes/book';
import type {Row} from '@field/core/changes/change';
import {formerValues} from '@field/core/changes/payload';
import type {Context} from '@field/core/entities/entity';
import {entityOf} from '@field/core/entities/registry';
import {dayOf} from '@field/core/values/dates';
import type {Action} from './action';
import {Lineage} from './lineage';

export type Owner = Pick<Profile, 'id' | 'role' | 'branch'>;

/** What screens show: the confirmed records with the queue on top. */
export type View = {book: Book; lineage: Lineage};

export const contextOn = (book: Book, owner: Owner, at: number): Context => ({
  book,
  branch: owner.branch,
  actor: owner,
  at,
  today: dayOf(at, owner.branch.timeZone),
  receivedAt: at,
  onServer: false,
});

/** Her next edit will count from this version, so she must see what it holds. */
function showServerEdit({entity, id, version, data}: Row, context: Context) {
  if ((context.book.get(entity, id)?.version ?? version) >= version) return;
  const payload = formerValues(entityOf(entity).schema.shape, data);
  applyChange({id, entity, recordId: id, op: 'update', payload, baseVersion: version - 1}, context);
}

export function replay(confirmed: Book, actions: readonly Action[], owner: Owner): View {
  const view = {book: new Book(confirmed), lineage: new Lineage()};
  for (const {changes, results, isPulled, builtOn = []} of actions) {
    if (isPulled) continue;
    const context = contextOn(view.book, owner, changes[0]?.at ?? 0);
    for (const row of builtOn) showServerEdit(row, context);
    changes.forEach((change, index) => {
      const result = results?.[index];
      const pulledVersion = confirmed.get(change.entity, change.recordId)?.version ?? 0;
      const isOvertaken =
        change.op !== 'create' && result?.status === 'ok' && pulledVersion >= result.version;
      if (!isOvertaken) applyChange(change, context);
      view.lineage.add(change);
    });
  }
  return view;
}
