import {clientWithMemberNumber} from '@field/core/clients/client';
import type {IndexName} from '@field/core/records/book';
import {stemOf} from '@field/core/records/ids';
import type {EntityName} from '@field/core/records/record';
import {LoadedBook} from '../store/loadedBook';
import type {Item} from '../sync/readChanges';

/** The rules run again after each load, so this book loads ahead. It only saves time. */
export class ImportBook extends LoadedBook {
  /** A new client's records share the stem of the client's id, so none has or names it yet. */
  private readonly newStems = new Set<string>();

  async loadAhead(items: Item[]) {
    const created = items.flatMap(({change}) => (change?.op === 'create' ? change : []));
    const clients = created.filter(({entity}) => entity === 'client');
    const {uniqueKey} = this.entityOf('identifier');
    const cardKeys = created
      .filter(({entity}) => entity === 'identifier')
      .flatMap(({recordId: id, payload}) => uniqueKey?.({...payload, id, version: 0}) ?? []);
    const absent = await this.readFully(() => {
      for (const key of cardKeys) this.find('identifier', 'uniqueKey', key);
      for (const {payload} of clients) {
        if (payload?.memberNumber) clientWithMemberNumber(this, String(payload.memberNumber));
      }
      return clients.filter(({recordId}) => !this.peek('client', recordId));
    });
    for (const {recordId} of absent) this.newStems.add(stemOf(recordId));
  }

  override peek<Name extends EntityName>(entity: Name, id: string) {
    return this.newStems.has(stemOf(id)) ? undefined : super.peek(entity, id);
  }

  override find<Name extends EntityName>(entity: Name, index: IndexName<Name>, key: string) {
    return this.newStems.has(stemOf(key)) ? [] : super.find(entity, index, key);
  }
}
