import {readCardCode} from '@field/core/clients/cardCode';
import {translatorOf} from '@field/core/locales/translator';
import {AADHAAR_NUMBER, secureCode, XML_CODE} from '@field/core/testing/aadhaarCodes';
import {addMonthsTo, startOfDay} from '@field/core/values/dates';
import {formatsFor} from '@field/core/values/formats';
import {parseCoordinates} from '@field/core/values/geo';
import {foldIdentifier, judgeIdentifier, parseIdentifier} from '@field/core/values/identifiers';
import {parseAmount} from '@field/core/values/money';
import {soundKey} from '@field/core/values/nameSounds';
import {parseDecimal, parseInteger} from '@field/core/values/numbers';
import {parsePhone} from '@field/core/values/phones';
import {cleanText, foldForSearch, hasLetter, initialsOf} from '@field/core/values/text';
import {parseTime, parseTypedDate} from '@field/core/values/typedDates';

const PLACES = [
  {country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'},
  {country: 'BD', currency: 'BDT', timeZone: 'Asia/Dhaka'},
  {country: 'KE', currency: 'KES', timeZone: 'Africa/Nairobi'},
  {country: 'ID', currency: 'IDR', timeZone: 'Asia/Jakarta'},
];

const TYPED = [
  ...['', ' 12 ', '1,20,000.50', '1.200,5', 'Rs.50/-', '৳১২০', '१२३४', '٤٥٠', '-5', '24%', '1e9'],
  ...[
    '98765 43210',
    '+91 ९८७६५-४३२१०',
    '01712345678',
    '0712 345678',
    'abc 1234567',
    AADHAAR_NUMBER,
  ],
  ...['05031990', '5/3/90', '29-02-2023', '5 March 1990', '9.30 pm', '0930', '24.7955, 84.9994'],
  ...['५ सितम्बर १९९०', '5 Machi 1990'],
  ...['सुनीता  देवी', 'রহিমা খাতুন', 'Ñandú  O’Neil', 'Zoe\u0308\u200b', 'İpek', 'ＡＢ１２', '🙂'],
];

/** Every parser on every text, so that refusals are compared too. */
export const parsedValues = () => ({
  texts: TYPED.map(text => [
    ...[cleanText, foldForSearch, hasLetter, initialsOf].map(read => read(text)),
    ...[parseInteger, parseTime, parseIdentifier, parseCoordinates].map(parse => parse(text)),
    soundKey(foldForSearch(text)),
    ...PLACES.flatMap(place => [
      parseAmount(text, place),
      ...[parseDecimal, parsePhone, parseTypedDate].map(parse => parse(text, place.country)),
      judgeIdentifier('nationalId', foldIdentifier(text), place.country),
    ]),
  ]),
  cards: [secureCode(), XML_CODE, '123'].map(code => readCardCode(code, 'IN', '2027-01-06')),
  money: PLACES.map(place => formatsFor(place, translatorOf('en')).money(120000.5)),
  days: PLACES.map(({timeZone}) => startOfDay(addMonthsTo('2028-01-31', 1), timeZone)),
});
