import {DOCUMENT_FIELDS} from '@field/core/clients/document';
import type {EntityName, Fields} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';
import {t} from '../../locales/i18n';
import {fieldLabel, fieldText, PIN_FIELDS, type Wording} from './fieldText';

/** One fact as two versions of a record have it. */
export type Difference = {
  field: string;
  label: string;
  left: string;
  right: string;
  isAnotherFile?: true;
};

/** The field that speaks for a fact of several: a pin, or a birth date and its being estimated. */
function leadingField(field: string): string {
  if (PIN_FIELDS.includes(field)) return 'lat';
  return field === 'birthDateEstimated' ? 'dateOfBirth' : field;
}

const orAbsent = (value: unknown) => (value === false ? undefined : (value ?? undefined));

/** The facts in which two versions differ, in the form's order. `only` limits them to some fields. */
export function differencesBetween(
  entity: EntityName,
  [left, right]: [Fields, Fields],
  wording: Wording,
  only?: readonly string[],
): Difference[] {
  const differing = Object.keys(entityOf(entity).schema.shape).filter(
    field => (only?.includes(field) ?? true) && orAbsent(left[field]) !== orAbsent(right[field]),
  );
  return [...new Set(differing.map(leadingField))].map(field => ({
    field,
    label: fieldLabel(entity, field),
    left: fieldText(entity, field, left[field], {...wording, record: left}),
    right: fieldText(entity, field, right[field], {...wording, record: right}),
    // Both would read "Attached".
    ...(DOCUMENT_FIELDS.includes(field) &&
      !!left[field] &&
      !!right[field] && {right: t('files.another'), isAnotherFile: true}),
  }));
}
