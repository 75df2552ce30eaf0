import {translatorOf} from '../locales/translator';
import {formatsFor} from './formats';

const india = formatsFor(
  {country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'},
  translatorOf('en'),
);
const kenya = formatsFor(
  {country: 'KE', currency: 'KES', timeZone: 'Africa/Nairobi'},
  translatorOf('en'),
);
const colombia = formatsFor(
  {country: 'CO', currency: 'COP', timeZone: 'America/Bogota'},
  translatorOf('en'),
);

it('shows money by the branch’s convention', () => {
  expect(india.money(120_000.5)).toBe('₹1,20,000.50');
  expect(india.money(-50)).toBe('-₹50.00');
  expect(india.money(-0)).toBe('₹0.00');
  expect(india.amount(124)).toBe('124.00');
  expect(india.number(600_000)).toBe('6,00,000');
  expect(kenya.money(120_000)).toMatch(/^KSh\s120,000\.00$/i);
  expect(colombia.money(120_000.5)).toBe('$120.000,50');
});

it.each([
  [0, '0', '0'],
  [999.5, '999.50', '999.50'],
  [1000, '1K', '1K'],
  [12_345, '12.3K', '12.3K'],
  [99_960, '1L', '100K'],
  [190_000, '1.9L', '190K'],
  [999_600, '10L', '1M'],
  [25_000_000, '2.5Cr', '25M'],
])('shortens %d to %s or %s', (amount, inIndia, inKenya) => {
  expect(india.shortMoney(amount)).toBe(`₹${inIndia}`);
  expect(kenya.shortMoney(amount)).toBe(`${kenya.symbol}\u00a0${inKenya}`);
});

it('shows days, times and phones', () => {
  expect(india.date('2027-01-05')).toBe('5 Jan 2027');
  expect(india.shortDate('2027-09-06')).toBe('6 Sep');
  expect(india.longDate('2027-01-06')).toBe('Wednesday, 6 January');
  expect([india.weekday(1), india.shortWeekday(7)]).toEqual(['Monday', 'Sun']);
  expect(india.time(Date.UTC(2027, 0, 6, 9))).toBe('14:30');
  expect(kenya.phone('+254712123456')).toBe('0712 123456');
});

it('is built once for a branch', () => {
  expect(
    formatsFor({country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'}, translatorOf('en')),
  ).toBe(india);
});
