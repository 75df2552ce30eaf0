import {z} from 'zod';
import type {Branch} from '../branch/branch';
import {checkAge, type Client, clientSchema, clientTexts, clientWithMemberNumber} from './client';
import type {Problem} from '../problems/problem';
import type {Book} from '../records/book';
import {ageOn, birthDateForAge, type IsoDate} from '../values/dates';
import {typedBirthDate, typedInteger} from '../values/typed';
import {toTypedDate} from '../values/typedDates';
import {heldTo, schemaByInput, unused} from './formSchema';
import {textsForm, toTypedTexts} from './optionalTexts';

/** With `birthDateEstimated` the officer gave `age`; otherwise `dateOfBirth`. */
export type TypedPersonal = typeof BLANK_PERSONAL;

type TextName = keyof typeof clientTexts.shape;
type Birth = Pick<Client, 'dateOfBirth' | 'birthDateEstimated'>;
type Personal = Birth & Pick<Client, 'firstName' | 'lastName' | 'gender' | TextName>;

/** `opened` is the client being edited. */
export type PersonalSetting = {branch: Pick<Branch, 'country'>; today: IsoDate; opened?: Client};

const OLDEST_PERSON = 120;

export const BLANK_PERSONAL = {
  firstName: '',
  lastName: '',
  birthDateEstimated: false,
  dateOfBirth: '',
  age: '',
  gender: '' as Client['gender'] | '',
  ...toTypedTexts(clientTexts),
};

export function toTypedPersonal(client: Personal, {branch, today}: PersonalSetting): TypedPersonal {
  const {firstName, lastName, gender, dateOfBirth, birthDateEstimated = false} = client;
  return {
    firstName,
    lastName,
    gender,
    birthDateEstimated,
    dateOfBirth: birthDateEstimated ? '' : toTypedDate(dateOfBirth, branch.country),
    age: birthDateEstimated ? String(ageOn(dateOfBirth, today)) : '',
    ...toTypedTexts(clientTexts, client, branch),
  };
}

/** An age that was left as it stood keeps its date, so that an edit never shifts the birthday. */
const typedAge = ({today, opened}: PersonalSetting) =>
  typedInteger()
    .pipe(z.number().min(0).max(OLDEST_PERSON))
    .transform(age =>
      opened && ageOn(opened.dateOfBirth, today) === age
        ? opened.dateOfBirth
        : birthDateForAge(age, today),
    );

/** The date of birth as typed so far, whatever age it makes. */
export const birthDateOf = (typed: TypedPersonal, setting: PersonalSetting): IsoDate | undefined =>
  typed.birthDateEstimated
    ? typedAge(setting).safeParse(typed.age).data
    : typedBirthDate(setting.branch, setting.today).safeParse(typed.dateOfBirth).data;

/** Gives the fields of a client, for a creation or a revision. */
export function personalForm(setting: PersonalSetting & {book: Book}) {
  const {branch, today, opened, book} = setting;
  const checkBirth = (date: IsoDate) =>
    date === opened?.dateOfBirth ? undefined : checkAge(date, today);

  function checkMemberNumber(text: string | null): Problem | undefined {
    const holder = text && clientWithMemberNumber(book, text);
    return holder && holder.id !== opened?.id ? {code: 'memberNumberTaken'} : undefined;
  }

  const texts = textsForm(clientTexts, branch, opened).shape;
  return schemaByInput((typed: TypedPersonal) => {
    const common = clientSchema
      .pick({firstName: true, lastName: true, gender: true})
      .extend({...texts, memberNumber: heldTo(texts.memberNumber, checkMemberNumber)});
    const byAge = common
      .extend({age: heldTo(typedAge(setting), checkBirth)})
      .transform(({age, ...rest}) => ({...rest, dateOfBirth: age, birthDateEstimated: true}));
    const byDate = common.extend({
      dateOfBirth: heldTo(typedBirthDate(branch, today), checkBirth),
      birthDateEstimated: unused,
    });
    return (typed.birthDateEstimated ? byAge : byDate) as z.ZodType<CleanPersonal>;
  });
}

export type CleanPersonal = Omit<Personal, TextName | 'birthDateEstimated'> &
  Record<TextName, string | null> & {birthDateEstimated: boolean | null};
