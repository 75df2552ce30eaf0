import {z} from 'zod';
import type {Branch} from '../branch/branch';
import {parsedBy, type Parsed} from '../problems/problem';
import {type IsoDate, partsOf} from './dates';
import {parseCoordinates} from './geo';
import {parseAmount} from './money';
import {parseDecimal, parseInteger} from './numbers';
import {parseTypedPhone} from './phones';
import {plainText} from './text';
import {parseTime, parseTypedDate} from './typedDates';

type Country = Pick<Branch, 'country'>;

/** From what a text input holds to the clean value. Every parser refuses a blank as `required`. */
const typed = <Value>(parse: (text: string) => Parsed<Value>) =>
  z.string().transform(parsedBy(parse));

export const typedDate = ({country}: Country) => typed(text => parseTypedDate(text, country));

export const typedBirthDate = ({country}: Country, today: IsoDate) =>
  typed(text => parseTypedDate(text, country, partsOf(today).year));

/** `stored` is the number that the form opened with. */
export const typedPhone = ({country}: Country, stored?: string) =>
  typed(text => parseTypedPhone(text, country, stored));

export const typedAmount = (branch: Pick<Branch, 'country' | 'currency'>) =>
  typed(text => parseAmount(text, branch));

export const typedInteger = () => typed(parseInteger);

export const typedDecimal = ({country}: Country) => typed(text => parseDecimal(text, country));

export const typedTime = () => typed(parseTime);

export const typedCoordinates = () => typed(parseCoordinates);

/** Makes a field optional: a blank becomes `undefined`. */
export const blankOr = <Value>(schema: z.ZodType<Value, string>) =>
  z
    .string()
    .transform(text => (plainText(text) ? text : undefined))
    .pipe(schema.optional());
