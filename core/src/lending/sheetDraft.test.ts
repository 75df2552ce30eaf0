import {checkRow, withAttendance} from './sheetDraft';

const INDIA = {id: 'b', name: 'Gaya', country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'};
const COLOMBIA = {...INDIA, country: 'CO', currency: 'COP'};

const ROW = {
  clientId: 'asha',
  dueAmount: 100,
  arrearsAmount: 0,
  outstanding: 1500,
  savingsDue: 20,
  collected: '100',
  savings: '20',
  attended: true,
};

test.each([
  ['1,200', INDIA, 1200],
  ['1 200', INDIA, 1200],
  ['१२००', INDIA, 1200],
  ['1.200', COLOMBIA, 1200],
  ['12,5', COLOMBIA, 12.5],
  ['1500', INDIA, 1500],
  [' ', INDIA, 0],
])('reads %j', (collected, branch, collectedAmount) => {
  expect(checkRow({...ROW, collected}, branch)).toMatchObject({collectedAmount, problems: []});
});

test.each([
  ['collected', '-5', 'negativeAmount'],
  ['collected', '1500.01', 'aboveOutstanding'],
  ['collected', '10.125', 'tooManyDecimals'],
  ['collected', '1.200', 'ambiguousAmount'],
  ['savings', '-1', 'negativeAmount'],
  ['savings', 'ten', 'notANumber'],
])('refuses %s of %j as %s', (field, text, code) => {
  expect(checkRow({...ROW, [field]: text}, INDIA).problems).toMatchObject([{field, code}]);
});

test('absence empties prefilled amounts, and leaves typed ones', () => {
  const absent = withAttendance(ROW, false, INDIA);
  expect(absent).toMatchObject({collected: '0', savings: '0', attended: false});
  expect(withAttendance(absent, true, INDIA)).toEqual(ROW);
  expect(withAttendance({...ROW, collected: '50'}, false, INDIA)).toMatchObject({
    collected: '50',
    savings: '0',
  });
});
