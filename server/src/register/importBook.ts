import type {IndexName} from '@field/core/records/book';
import type {Change} from '@field/core/records/change';
import {referencesIn} from '@field/core/records/entity';
import type {EntityName} from '@field/core/records/record';
import {LoadedBook} from '../store/loadedBook';

/** The rules run again after each load, so this book loads ahead. It only saves time. */
export class ImportBook extends LoadedBook {
  /** The ids of a new client's records follow from the client's, so nothing has or names them yet. */
  private readonly newIds = new Set<string>();

  /** A new member's unit begins with the client's creation. */
  async loadAhead(units: Change[][]) {
    const ofNewClients = await this.readFully(() =>
      units.filter(([first]) => first?.entity === 'client' && !this.peek('client', first.recordId)),
    );
    for (const unit of ofNewClients) for (const {recordId} of unit) this.newIds.add(recordId);
    for (const unit of units) for (const change of unit) this.askAbout(change);
  }

  /** The next `readFully` loads it. */
  private askAbout({entity, recordId: id, payload}: Change) {
    const rules = this.entityOf(entity);
    this.peek(entity, id);
    for (const named of referencesIn(rules, payload)) this.peek(named.entity, named.id);
    const key = rules.uniqueKey?.(Object.assign({id, version: 0}, payload));
    if (key) this.find(entity, 'uniqueKey', key);
    if (entity === 'group') this.find(entity, 'centerId', String(payload?.centerId));
  }

  override peek<Name extends EntityName>(entity: Name, id: string) {
    return this.newIds.has(id) ? undefined : super.peek(entity, id);
  }

  override find<Name extends EntityName>(entity: Name, index: IndexName<Name>, key: string) {
    return this.newIds.has(key) ? [] : super.find(entity, index, key);
  }
}
