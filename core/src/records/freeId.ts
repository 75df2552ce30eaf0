import type {EntityName} from './record';
import type {Book} from './book';

/** Leaves room for a suffix within an id's 64 characters. */
const PREFIX_LENGTH = 56;

/** The wanted id or, if a record has it, the first free one of `wanted-1`, `wanted-2` and so on. */
export function freeId(book: Book, entity: EntityName, wanted: string): string {
  const idAt = (index: number) => (index ? `${wanted.slice(0, PREFIX_LENGTH)}-${index}` : wanted);
  // Growing batches, since the server runs one query for each batch that it is asked about.
  for (let length = 1; ; length *= 8) {
    const ids = Array.from({length}, (_, index) => idAt(index));
    const [free] = ids.filter(id => !book.peek(entity, id));
    if (free) return free;
  }
}
