import type {Conflict} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import type {Card} from '@field/core/clients/identifier';
import {holderOf} from '@field/core/clients/transferRequest';
import type {Fields} from '@field/core/records/record';
import {
  type PendingChange,
  originalFieldsOf,
  queuedFieldsOf,
} from '@field/offline/store/pendingChange';
import {type Dispute, isOverFields} from '@field/offline/store/dispute';
import {Button} from '../../../components/Button';
import {usePendingChanges, useBook, useRecord} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {differencesBetween} from '../../../components/records/differences';
import {FactLine} from '../../../components/records/FactLine';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {fieldText, recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {rowsIn} from './describe';
import {differencesIn, differingRowsState} from './describeChoices';
import {DifferingRows} from './DifferingRows';
import {TransferOffer} from './TransferOffer';

type Props = {pending: PendingChange; change: Change; result: Conflict; dispute?: Dispute};

/** Who changed or deleted the record. The answer names only the first who did. */
function OtherSide({result, theirs}: {result: Conflict} & Pick<Dispute, 'theirs'>) {
  const {t} = useTranslation();
  const [{book, formats}, today] = [useWording(), useToday()];
  const isAsAnswered = theirs.version === result.record?.version;
  const author = {
    name: recordName('officer', result.by ?? '', book),
    when: whenText(result.at ?? 0, today, formats),
  };
  return theirs.deleted ? (
    <Text tone="danger">{t(isAsAnswered ? 'stuck.deletedBy' : 'stuck.deletedSince', author)}</Text>
  ) : (
    <Text variant="detail">
      {t(isAsAnswered ? 'stuck.changedBy' : 'stuck.changedAgain', author)}
    </Text>
  );
}

function DisputedFields({dispute}: {dispute: Dispute}) {
  const {t} = useTranslation();
  const wording = useWording();
  const {theirs, differing, clashing} = dispute;
  const compared = clashing.length > 0 && isOverFields(dispute) ? clashing : differing;
  const undisputed = differing.filter(choice => !compared.includes(choice));
  return (
    <>
      {clashing.length === 0 && !theirs.deleted && <Text>{t('stuck.noClash')}</Text>}
      <FieldComparison
        differences={differencesIn(dispute, compared, wording)}
        titles={[
          t('sync.conflict.mine'),
          t(theirs.deleted ? 'sync.conflict.before' : 'sync.conflict.server'),
        ]}
      />
      {undisputed.length > 0 && (
        <Column gap="none">
          <Text variant="detail">{t('stuck.undisputed')}</Text>
          {differencesIn(dispute, undisputed, wording).map(({field, label, left}) => (
            <FactLine key={field} label={label} value={left} />
          ))}
        </Column>
      )}
    </>
  );
}

function EditConflict({pending, change, result, dispute}: Props) {
  const {t} = useTranslation();
  const wording = useWording();
  if (!dispute) return <Text>{t('sync.conflict.elsewhere')}</Text>;
  const {theirs} = dispute;
  return (
    <>
      {pending.isRevived && <Text>{t('sync.conflict.restored')}</Text>}
      <OtherSide {...{result, theirs}} />
      {change.op === 'delete' ? (
        <>
          {!theirs.deleted && <Text>{t('stuck.deletedByMe')}</Text>}
          <FieldComparison
            differences={differencesBetween(
              change.entity,
              [originalFieldsOf(change, [pending]), theirs],
              wording,
            )}
            titles={[t('sync.conflict.before'), t('sync.conflict.server')]}
          />
        </>
      ) : (
        <DisputedFields dispute={dispute} />
      )}
    </>
  );
}

function NumberConflict({pending, change, result}: Props) {
  const {t} = useTranslation();
  const [wording, stack] = [useWording(), useStack()];
  const mine: Fields = {...useRecord('identifier', change.recordId), ...change.payload};
  const {value = mine.value} = queuedFieldsOf(change, pending, usePendingChanges());
  const named = useRecord('client', result.record && String(result.record.data.clientId));
  const transferred = useBook(book => holderOf(book, mine as Card), [change]);
  const holder = named ?? transferred;
  const card = {
    type: fieldText('identifier', 'type', mine.type, wording),
    number: fieldText('identifier', 'value', mine.value, wording),
  };
  return (
    <>
      <Text>
        {holder
          ? t('sync.conflict.registeredTo', {...card, name: holder.displayName})
          : t('sync.conflict.registered', card)}
      </Text>
      {value !== mine.value && <Text variant="detail">{t('sync.conflict.numberMended')}</Text>}
      <TransferOffer card={mine as Card} refused={pending} isHolderKnown={!!holder} />
      {holder && (
        <Button
          variant="link"
          label={t('sync.conflict.openClient', {name: holder.displayName})}
          onPress={() => stack.navigate('Client', {clientId: holder.id})}
        />
      )}
    </>
  );
}

function SheetConflict({pending, result}: Props) {
  const {t} = useTranslation();
  const rowsState = useBook(book => differingRowsState(pending, book), [pending]);
  return (
    <>
      <Text>{t('sync.conflict.sheet')}</Text>
      {rowsState && <Text variant="detail">{t(`sync.conflict.${rowsState}`)}</Text>}
      <DifferingRows
        rows={rowsIn(pending.changes)}
        postedSheet={result.record}
        titles={[t('sync.conflict.mine'), t('sync.conflict.server')]}
      />
    </>
  );
}

const DETAILS = {
  version: EditConflict,
  deleted: EditConflict,
  duplicateIdentifier: NumberConflict,
  duplicateSheet: SheetConflict,
};

export function ConflictDetail(props: Props) {
  const Detail = DETAILS[props.result.code];
  return <Detail {...props} />;
}
