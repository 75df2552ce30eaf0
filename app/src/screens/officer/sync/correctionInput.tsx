import type {ReactElement} from 'react';
import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import type {Book} from '@field/core/records/book';
import {dateField, kindOfField, unwrapField} from '@field/core/records/fields';
import type {EntityName, Fields} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';
import {toTypedDecimal} from '@field/core/values/numbers';
import {
  blankOr,
  typedAmount,
  typedBirthDate,
  typedDate,
  typedDecimal,
  typedPhone,
} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {SelectField} from '../../../components/form/choiceFields';
import {TextField} from '../../../components/form/TextField';
import {DateField, PhoneField} from '../../../components/form/typedFields';
import {fieldLabel, recordName} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';

type CorrectionInput = {
  schema: z.ZodType<unknown, string>;
  typed: string;
  input: ReactElement;
};

type Subject = {
  entity: EntityName;
  field: string;
  record: Fields;
  book: Book;
  branch: Branch;
  today: string;
};

/** The records that a refused reference could name instead. */
function candidatesFor({field, record, book}: Subject) {
  const among = (entity: EntityName, records: readonly {id: string}[]) =>
    records.map(({id}) => ({value: id, label: recordName(entity, id, book)}));
  const none = {value: '', label: t('common.none')};
  if (field === 'centerId')
    return among(
      'center',
      book.all('center').filter(each => !each.closed),
    );
  if (field === 'officerId')
    return among(
      'officer',
      book.all('officer').filter(each => each.active),
    );
  if (field === 'productId')
    return among(
      'loanProduct',
      book.all('loanProduct').filter(each => each.active),
    );
  if (field === 'groupId')
    return [none, ...among('group', book.find('group', 'centerId', String(record.centerId)))];
  if (field !== 'leaderClientId') return undefined;
  return [none, ...among('client', book.find('client', 'groupId', String(record.id)))];
}

/** An input for the one field that the server refused, if it is of a kind that the officer can mend. */
export function correctionInputFor(subject: Subject): CorrectionInput | undefined {
  const {entity, field, record, branch, today} = subject;
  const declared: z.ZodType | undefined = entityOf(entity).schema.shape[field];
  if (!declared) return undefined;
  const [value, plain] = [record[field], unwrapField(declared)];
  const props = {name: field, label: fieldLabel(entity, field)};
  const typed = typeof value === 'string' ? value : '';

  const options = candidatesFor(subject);
  if (options)
    return {schema: z.string(), typed, input: <SelectField {...props} options={options} />};
  if (plain === dateField) {
    const isBirthDate = field === 'dateOfBirth';
    return {
      schema: blankOr(isBirthDate ? typedBirthDate(branch, today) : typedDate(branch)),
      typed: typed && toTypedDate(typed, branch.country),
      input: <DateField {...props} isBirthDate={isBirthDate} />,
    };
  }
  if (kindOfField(declared) === 'phone') {
    return {schema: blankOr(typedPhone(branch)), typed, input: <PhoneField {...props} />};
  }
  if (plain.type === 'number') {
    return {
      schema: blankOr(
        kindOfField(declared) === 'money' ? typedAmount(branch) : typedDecimal(branch),
      ),
      typed: typeof value === 'number' ? toTypedDecimal(value, branch.country) : '',
      input: <TextField {...props} inputMode="decimal" />,
    };
  }
  const isText = (plain.type === 'string' || plain.type === 'pipe') && !field.endsWith('Id');
  return isText
    ? {schema: z.string(), typed, input: <TextField {...props} autoFocus />}
    : undefined;
}
