import {readCardCode} from '@field/core/clients/cardCode';
import {emptyBook} from '@field/core/entities';
import {secureCode, XML_CODE} from '@field/core/testing/aadhaarCodes';
import {firstAnswers, MAX_IDENTIFIERS} from './drafts';
import {withScannedCard} from './scannedAnswers';

const blank = firstAnswers(emptyBook(), {});
const scanning = (codes: string[], start = blank) =>
  codes.reduce(
    (answers, code) => withScannedCard(answers, readCardCode(code, 'IN', '2027-03-10')),
    start,
  );

test('a scan keeps what no card says', () => {
  const pin = {lat: 24, lng: 85};
  const {personal, address} = scanning([XML_CODE], {
    ...blank,
    personal: {...blank.personal, firstName: 'Ph', phone: '98765', memberNumber: '7'},
    address: {...blank.address, pin},
  });
  expect(personal).toMatchObject({firstName: 'Phulmani Kumari', phone: '98765', memberNumber: '7'});
  expect(address).toMatchObject({village: 'Kesapi', pin});
});

test('each card gets one row, however often and by whichever code it is scanned', () => {
  expect(
    scanning([XML_CODE, 'ABC1234567', secureCode(), 'RC-1001', 'RC-1002', 'rc 1001']).identifiers,
  ).toMatchObject([
    {value: '9999 4105 7058', lastDigits: '7058'},
    {value: 'ABC1234567'},
    {value: 'RC1001'},
    {value: 'RC1002'},
  ]);
});

test('a card for which there is no room is refused', () => {
  const codes = Array.from({length: MAX_IDENTIFIERS + 1}, (_, index) => `RC-10${index}`);
  expect(scanning(codes.slice(1)).identifiers).toHaveLength(MAX_IDENTIFIERS);
  expect(scanning(codes)).toBeUndefined();
});
