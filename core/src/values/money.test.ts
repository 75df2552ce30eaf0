import fc from 'fast-check';
import {outcome} from '../testing/outcome';
import {translatorOf} from '../locales/translator';
import {formatsFor} from './formats';
import {
  MAX_AMOUNT,
  fromCents,
  hasCents,
  hasWholeCents,
  parseAmount,
  sumAmounts,
  toCents,
  toTypedAmount,
} from './money';

fc.configureGlobal({seed: 1, numRuns: 500});

const india = {country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'};
const kenya = {country: 'KE', currency: 'KES', timeZone: 'Africa/Nairobi'};
const colombia = {country: 'CO', currency: 'COP', timeZone: 'America/Bogota'};
const senegal = {country: 'SN', currency: 'XOF', timeZone: 'Africa/Dakar'};
const anyCents = fc.oneof(fc.nat(500_000), fc.integer({min: 0, max: MAX_AMOUNT * 100}));

describe('parseAmount', () => {
  it.each([
    // Typed, in India, in Colombia.
    ['1200', 1200, 1200],
    ['1,200', 1200, 'ambiguousAmount'],
    ['1.200', 'ambiguousAmount', 1200],
    ['100.000', 'ambiguousAmount', 100_000],
    ['1 200', 1200, 1200],
    ['1\u202f200,50', 1200.5, 1200.5],
    ['1,20,000', 120_000, 120_000],
    ['1.200.000', 1_200_000, 1_200_000],
    ['1,200.50', 1200.5, 1200.5],
    ['1.200,50', 1200.5, 1200.5],
    ['12,50', 12.5, 12.5],
    ['12.5', 12.5, 12.5],
    ['.5', 0.5, 0.5],
    ['12.', 12, 12],
    ['0', 0, 0],
    ['-0', 0, 0],
    ['१,२००', 1200, 'ambiguousAmount'],
    ['١٬٢٠٠٫٥', 1200.5, 1200.5],
    ['₹1,200', 1200, 'notANumber'],
    ['Rs.50/-', 50, 'notANumber'],
    ['₹.50', 0.5, 'notANumber'],
    ['50 inr', 50, 'notANumber'],
    ['$ 50', 'notANumber', 50],
    ['12.345', 'tooManyDecimals', 12_345],
    ['0,125', 'tooManyDecimals', 'tooManyDecimals'],
    ['1200.505', 'tooManyDecimals', 'tooManyDecimals'],
    ['-5', 'negativeAmount', 'negativeAmount'],
    ['−₹5', 'negativeAmount', 'notANumber'],
    ['100 50', 'misplacedSeparator', 'misplacedSeparator'],
    ['1,2,3', 'misplacedSeparator', 'misplacedSeparator'],
    ['1..5', 'misplacedSeparator', 'misplacedSeparator'],
    ['12rs50', 'notANumber', 'notANumber'],
    ['5k', 'notANumber', 'notANumber'],
    ['1e3', 'notANumber', 'notANumber'],
    ['₹', 'notANumber', 'notANumber'],
    ['.', 'notANumber', 'notANumber'],
    ['100000000001', 'tooBig', 'tooBig'],
    [' ', 'required', 'required'],
  ])('reads %j as %s or %s', (text, inIndia, inColombia) => {
    expect(outcome(parseAmount(text, india))).toBe(inIndia);
    expect(outcome(parseAmount(text, colombia))).toBe(inColombia);
  });

  it.each(['KSh 1,200', 'Kshs.1200', '1,200/='])('reads %j in Kenya', text => {
    expect(outcome(parseAmount(text, kenya))).toBe(1200);
  });

  it('names both readings of an ambiguous amount', () => {
    expect(parseAmount('1.200', india)).toMatchObject({
      problem: {params: {large: '1200', small: '1.20'}},
    });
  });

  it('reads back every amount as an input holds it and as a screen shows it', () => {
    fc.assert(
      fc.property(anyCents, fc.constantFrom(india, kenya, colombia, senegal), (cents, branch) => {
        const amount = fromCents(cents);
        const {money} = formatsFor(branch, translatorOf('en'));
        expect(outcome(parseAmount(toTypedAmount(amount, branch), branch))).toBe(amount);
        expect(outcome(parseAmount(money(amount), branch))).toBe(amount);
      }),
    );
  });
});

describe('cents', () => {
  it('sums without drift', () => {
    expect(sumAmounts([0.1, 0.2])).toBe(0.3);
    fc.assert(
      fc.property(fc.array(anyCents), all => {
        expect(toCents(sumAmounts(all.map(fromCents)))).toBe(all.reduce((a, b) => a + b, 0));
      }),
    );
  });

  it('tells whole cents from finer amounts', () => {
    fc.assert(fc.property(anyCents, cents => hasWholeCents(fromCents(cents))));
    expect([1.005, 0.1 + 0.2, NaN, Infinity].filter(hasWholeCents)).toEqual([]);
  });
});

test('the Ugandan shilling has no cents, and the rupee has', () => {
  expect(['UGX', 'INR'].map(currency => hasCents({country: 'UG', currency}))).toEqual([
    false,
    true,
  ]);
});
