import type {AnyRecord} from '../entities/records';
import type {ReviewItem} from '../entities/reviewItem';
import type {Book} from './book';

export const holdsUnit = ({kind}: ReviewItem) => kind === 'leftBehind' || kind === 'deactivated';

const buildsOn = ({work = []}: ReviewItem, earlier: ReviewItem) =>
  work.some(({after}) => after && earlier.work?.some(({id}) => after.includes(id)));

/** The records that an item writes, and the clients whose they are. */
const subjectsOf = ({work = []}: ReviewItem, book: Book) =>
  work.flatMap(({entity, recordId, payload}) => {
    const record: AnyRecord | undefined = book.peek(entity, recordId);
    return [recordId, payload?.clientId ?? record?.clientId ?? recordId];
  });

/**
 * Whether the same officer's earlier work on the same client or record is still undecided. Applied
 * afterwards, it would overwrite this item's.
 */
export function awaitsEarlierReview(item: ReviewItem, book: Book): boolean {
  if (!holdsUnit(item)) return false;
  const open = book
    .find('reviewItem', 'status', 'open')
    .filter(other => other.officerId === item.officerId && holdsUnit(other));
  const subjects = new Set(subjectsOf(item, book));
  // Time orders only what `after` leaves free, so a clock set back cannot make items wait in a ring.
  const cameFirst = (other: ReviewItem) =>
    other.at < item.at &&
    subjectsOf(other, book).some(id => subjects.has(id)) &&
    ![item, ...open].some(each => each !== other && buildsOn(other, each));
  return open.some(other => buildsOn(item, other) || cameFirst(other));
}
