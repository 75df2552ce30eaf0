import {withFields} from '@field/core/records/book';
import type {Change} from '@field/core/records/change';
import {forSurvivor} from '@field/core/clients/merge';
import {heldFileOf} from '@field/core/review/heldChanges';
import {bookWithHeldRecords} from '@field/offline/review/preview';
import {useStore} from '../../../components/context/storeHooks';
import {Column} from '../../../components/layout';
import {differencesBetween} from '../../../components/records/differences';
import {FactLine} from '../../../components/records/FactLine';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {entityLabel} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describeRecord} from '../../officer/sync/describeRecord';
import {HeldFile} from './HeldFile';

/** What applying a held change would do to its record. */
export function HeldChanges({change, isTitled}: {change: Change; isTitled: boolean}) {
  const {t} = useTranslation();
  const book = bookWithHeldRecords(useStore());
  const wording = {...useWording(), book};
  const {entity, recordId, op, payload} = forSurvivor(change, book);
  const file = heldFileOf({work: [change]});
  if (file) return <HeldFile file={file} />;
  const current = book.get(entity, recordId) ?? {id: recordId, version: 0};
  const changed = withFields(current, payload ?? {});
  if (op === 'update') {
    const which = describeRecord(entity, current, wording);
    return (
      <>
        {!!which && <Text variant="detail">{which}</Text>}
        <FieldComparison
          differences={differencesBetween(entity, [current, changed], wording)}
          titles={[t('reviews.now'), t('reviews.held')]}
        />
      </>
    );
  }
  return (
    <Column gap="none">
      {isTitled && <Text variant="label">{entityLabel(entity)}</Text>}
      {differencesBetween(entity, [{}, changed], wording)
        .filter(({field}) => field !== 'clientId')
        .map(({field, label, right}) => (
          <FactLine key={field} label={label} value={right} />
        ))}
    </Column>
  );
}
