import {isUnlikelyAge} from './familyAges';

test.each([
  ['child', [0, 28], [29, 77]],
  ['parent', [52, 110], [5, 51, 111]],
  ['sibling', [5, 75], [4, 76]],
  ['spouse', [15, 90], [14]],
  ['other', [0, 110], [111]],
] as const)('at 40, a %s may be %j, and is questioned at %j', (relation, likely, unlikely) => {
  const isQuestioned = (age: number) =>
    isUnlikelyAge({relation, dateOfBirth: `${2027 - age}-01-01`}, '1987-01-01', '2027-06-01');
  expect([...likely, ...unlikely].filter(isQuestioned)).toEqual(unlikely);
});
