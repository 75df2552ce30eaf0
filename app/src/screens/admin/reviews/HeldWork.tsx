import {useTranslation} from 'react-i18next';
import {type Book, withFields} from '@field/core/changes/book';
import type {Change} from '@field/core/changes/change';
import {differencesBetween} from '../../../components/records/differences';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {entityLabel} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';

type Props = {change: Change; book: Book};

/** What applying a held change would do to its record in `book`. */
export function HeldWork({change: {entity, recordId, op, payload}, book}: Props) {
  const {t} = useTranslation();
  const wording = {...useWording(), book};
  const current = book.get(entity, recordId) ?? {id: recordId, version: 0};
  const isRow = entity === 'collectionEntry';
  const only = isRow ? ['clientId', 'collectedAmount', 'savingsAmount'] : undefined;
  const differences = differencesBetween(
    entity,
    [current, withFields(current, payload ?? {})],
    wording,
    only,
  );
  if (op === 'update') {
    return (
      <FieldComparison differences={differences} titles={[t('reviews.now'), t('reviews.held')]} />
    );
  }
  const facts = (op === 'create' ? differences : differencesBetween(entity, [{}, current], wording))
    .filter(({field}) => isRow || field !== 'clientId')
    .map(({label, right}) => t('common.labelled', {label, value: right}));
  return (
    <Text variant="detail">
      <Text variant="label">{entityLabel(entity)}</Text>
      {`\n${facts.join(' · ')}`}
    </Text>
  );
}
