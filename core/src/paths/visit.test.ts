import {visit} from './visit';

const branch = {timeZone: 'Asia/Kolkata'};
/** 00:30 on 10 March in the branch. */
const made = {id: 'visit-one', officerId: 'ravi', at: Date.UTC(2027, 2, 9, 19)};
const pinned = {...made, lat: 24, lng: 85};
const deleted = {...made, deleted: true};

test.each([
  ['deleting it on its day', 'ravi', '2027-03-10', 'delete', made, deleted, undefined],
  ['deleting it later', 'ravi', '2027-03-11', 'delete', made, deleted, 'forbidden'],
  ["deleting another's", 'priya', '2027-03-10', 'delete', made, deleted, 'forbidden'],
  ['giving it a position', 'ravi', '2027-03-11', 'update', made, pinned, undefined],
  ["giving another's a position", 'priya', '2027-03-10', 'update', made, pinned, 'forbidden'],
  ['moving it', 'ravi', '2027-03-10', 'update', pinned, {...pinned, lat: 25}, 'forbidden'],
])('%s, by %s on %s', (_what, id, today, op, before, record, code) => {
  const [step, context]: any[] = [
    {change: {op}, before, record},
    {actor: {id}, today, branch},
  ];
  expect(visit.check!(step, context, [])?.code).toBe(code);
});
