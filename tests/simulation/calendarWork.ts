import {calendarOf} from '@field/core/centers/calendar';
import {addDaysTo} from '@field/core/values/dates';
import {creation, revision} from '@field/offline/store/edits';
import type {Desk} from './work';

export function declareHoliday({newId, random, today}: Desk) {
  const from = addDaysTo(today, random.int(-2, 7));
  return [
    creation('holiday', newId(), {name: 'Fair', from, to: addDaysTo(from, random.int(0, 2))}),
  ];
}

/** Always a center's next meeting, so that phones often race to change the same one. */
export function changeMeeting(center: any, {book, newId, random, today}: Desk) {
  const [{regularDay: date, change}] = calendarOf(book, center).from(addDaysTo(today, -2), 1);
  const movedTo = random.chance(0.6) ? addDaysTo(date, random.pick([-1, 1, 2])) : null;
  const fields = {movedTo, reason: random.pick(['Flood', 'Wedding'])};
  return [
    change
      ? revision('meetingChange', change.id, fields)
      : creation('meetingChange', newId(), {centerId: center.id, date, ...fields}),
  ];
}

export const reschedule = ({id}: any, {random}: Desk) => [
  revision('center', id, {
    meetingWeekday: random.int(2, 4),
    meetingWeekOfMonth: random.pick([null, 1, -1] as const),
  }),
];

/** A new group of a center's clients, so that there are groups with members to move. */
export function gatherGroup({id: centerId}: any, {book, newId}: Desk) {
  const groupId = newId();
  const members = book
    .find('client', 'centerId', centerId)
    .filter(each => each.status !== 'closed');
  return [
    creation('group', groupId, {centerId, name: 'Rose', leaderClientId: members[0]?.id}),
    ...members.slice(0, 2).map(({id}) => revision('client', id, {groupId})),
  ];
}

export const moveGroup = ({id}: any, {book, random}: Desk) => [
  revision('group', id, {centerId: random.pick(book.all('center')).id}),
];
