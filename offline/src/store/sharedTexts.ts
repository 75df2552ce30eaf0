import type {Book} from '@field/core/records/book';
import type {AnyRecord, EntityName} from '@field/core/records/record';

const RECORDS_PER_STEP = 300;

/**
 * Parsing JSON makes a copy of a text at each use, which is a sixth of a large store's memory. This
 * points the fields at one copy instead, in short steps. No value changes, so no reader can tell.
 */
export function* sharingTexts(book: Book, entity: EntityName, records: Iterable<AnyRecord>) {
  const targets: Partial<Record<string, EntityName>> = book.entityOf(entity).references ?? {};
  // Emptied at each step, since a list of every text would take what it saves.
  const texts = new Map<string, string>();
  let count = 0;
  for (const record of records) {
    for (const field in record) {
      const text = record[field];
      if (typeof text !== 'string' || field === 'id') continue;
      const target = targets[field];
      const shared = target ? book.peek(target, text)?.id : texts.get(text);
      if (shared === undefined) texts.set(text, text);
      else record[field] = shared;
    }
    if (++count % RECORDS_PER_STEP === 0) yield texts.clear();
  }
}
