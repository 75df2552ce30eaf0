import {type Book, withFields} from '@field/core/changes/book';
import type {Change} from '@field/core/changes/change';
import type {EntityName} from '@field/core/entities/records';
import {Column} from '../../../components/layout';
import {differencesBetween} from '../../../components/records/differences';
import {FactLine} from '../../../components/records/FactLine';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {entityLabel} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

/** Where the other fields would only be noise. */
const TELLING_FIELDS: Partial<Record<EntityName, string[]>> = {
  collectionEntry: ['clientId', 'collectedAmount', 'savingsAmount'],
  document: ['kind', 'sizeBytes'],
};

type Props = {change: Change; book: Book};

/** What applying a held change would do to its record in `book`. */
export function HeldWork({change: {entity, recordId, op, payload}, book}: Props) {
  const {t} = useTranslation();
  const wording = {...useWording(), book};
  const current = book.get(entity, recordId) ?? {id: recordId, version: 0};
  const isRow = entity === 'collectionEntry';
  const differences = differencesBetween(
    entity,
    [current, withFields(current, payload ?? {})],
    wording,
    TELLING_FIELDS[entity],
  );
  if (op === 'update') {
    return (
      <FieldComparison differences={differences} titles={[t('reviews.now'), t('reviews.held')]} />
    );
  }
  const facts = (
    op === 'create' ? differences : differencesBetween(entity, [{}, current], wording)
  ).filter(({field}) => isRow || field !== 'clientId');
  return (
    <Column gap="none">
      <Text variant="strong">{entityLabel(entity)}</Text>
      {facts.map(({field, label, right}) => (
        <FactLine key={field} label={label} value={right} />
      ))}
    </Column>
  );
}
