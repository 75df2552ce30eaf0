import type {Book} from '../records/book';
import {DOCUMENT_FIELDS} from '../clients/document';
import {openTransferRequests} from '../clients/transferRequest';
import type {ReviewItem} from './reviewItem';
import {compareText} from '../values/order';
import {closureOf, dependenciesOf} from './dependencies';
import {clientIdOf, heldFileOf, holdsUnit, isOpen} from './heldChanges';

/** Open items that belong together, in the order in which they apply. */
export type ReviewGroup = [ReviewItem, ...ReviewItem[]];

export type Verdict = Exclude<ReviewItem['status'], 'open'>;

const fileIdsNamedBy = ({work = []}: ReviewItem) =>
  work.flatMap(({payload}) => DOCUMENT_FIELDS.flatMap(field => payload?.[field] ?? []));

/** Whether all that an item does is make an upload a client's photo or an identifier's scan. */
function onlyAttaches({work = []}: ReviewItem, upload: ReviewItem) {
  const fileId = heldFileOf(upload)?.id;
  const values = work.flatMap(({op, payload}) =>
    op === 'update' ? Object.values(payload ?? {}) : [op],
  );
  return values.length > 0 && values.every(value => value === fileId);
}

/** A group's items as people see them: a new photo is one part, although it is two items. */
export const partsOf = (group: ReviewGroup) =>
  group.filter(item => !group.some(upload => onlyAttaches(item, upload)));

function groupsOfOfficer(officerId: string, book: Book): ReviewItem[][] {
  const {inOrder, placeOf, blockersOf} = dependenciesOf(officerId, book);
  const open = inOrder.filter(isOpen);
  const uploads = new Map<unknown, ReviewItem>(open.map(item => [heldFileOf(item)?.id, item]));
  const links = new Map(open.map(item => [item, [] as ReviewItem[]]));
  for (const item of open) {
    const files = fileIdsNamedBy(item).flatMap(id => uploads.get(id) ?? []);
    for (const other of [...blockersOf(item), ...files]) {
      links.get(item)?.push(other);
      links.get(other)?.push(item);
    }
  }
  const grouped = new Set<ReviewItem>();
  return open.flatMap(item => {
    if (grouped.has(item)) return [];
    const group = closureOf([item], each => links.get(each) ?? []);
    for (const member of group) grouped.add(member);
    return [group.sort((a, b) => placeOf(a) - placeOf(b))];
  });
}

/** The review list, oldest first. No group waits for another, and cash always stands alone. */
export function reviewGroups(book: Book): ReviewGroup[] {
  const open = book.find('reviewItem', 'status', 'open');
  const officerIds = new Set(open.filter(holdsUnit).map(({officerId}) => officerId));
  const groups = [
    ...[...officerIds].flatMap(officerId => groupsOfOfficer(officerId, book)),
    ...open.filter(item => !holdsUnit(item)).map(item => [item]),
  ] as ReviewGroup[];
  return groups.sort(([a], [b]) => a.at - b.at || compareText(a.id, b.id));
}

/** All that waits in the review list. */
export const mattersToReview = (book: Book) => [
  ...reviewGroups(book),
  ...openTransferRequests(book),
];

/** The chosen items of a group, and all that must share their verdict, in order. */
export function decidedTogether(chosen: ReviewGroup, verdict: Verdict, book: Book): ReviewItem[] {
  const {inOrder, placeOf, blockersOf, dependantsOf} = dependenciesOf(chosen[0].officerId, book);
  return closureOf(chosen, item => [
    ...(verdict === 'applied' ? blockersOf(item) : dependantsOf(item)),
    ...inOrder.filter(other => isOpen(other) && onlyAttaches(other, item)),
  ]).sort((a, b) => placeOf(a) - placeOf(b));
}

/** The earlier open items that concern a group's clients. One of them may be why a rule refuses it. */
export function earlierOnSameClients(group: ReviewGroup, book: Book): ReviewItem[] {
  const clientsOf = ({work = []}: ReviewItem) => work.flatMap(each => clientIdOf(each, book) ?? []);
  const clientIds = new Set(group.flatMap(clientsOf));
  return book
    .find('reviewItem', 'status', 'open')
    .filter(other => group.every(({id}) => id !== other.id) && group.some(({at}) => other.at <= at))
    .filter(other => clientsOf(other).some(id => clientIds.has(id)));
}

/** The items outside a group that would create a record which it names, less those that follow from them. */
export function unappliedCreatorsOf(group: ReviewGroup, book: Book): ReviewItem[] {
  const {creatorsOf} = dependenciesOf(group[0].officerId, book);
  const lackingFor = (item: ReviewItem) =>
    creatorsOf(item).filter(
      ({id, status}) => status !== 'applied' && group.every(member => member.id !== id),
    );
  const lacking = [...new Set(group.flatMap(lackingFor))];
  return lacking.filter(item => !lackingFor(item).some(creator => lacking.includes(creator)));
}
