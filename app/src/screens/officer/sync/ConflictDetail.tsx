import {type Change, type Conflict, fromRow} from '@field/core/changes/change';
import type {Fields} from '@field/core/entities/records';
import {type Action, queuedFieldsOf} from '@field/offline/store/action';
import {Button} from '../../../components/Button';
import {useActions, useRecord} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {differencesBetween} from '../../../components/records/differences';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {fieldText, recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {rowsIn} from './describe';
import {DifferingRows} from './DifferingRows';

type Props = {action: Action; index: number; change: Change; result: Conflict};

/** Keep mine resends all her queued edits of the record, so all of them are shown. */
const useMyFields = ({action, change}: Props) => queuedFieldsOf(change, action, useActions());

function EditConflict(props: Props) {
  const {action, index, change, result} = props;
  const {t} = useTranslation();
  const [wording, today, mine] = [useWording(), useToday(), useMyFields(props)];
  if (!result.record) return <Text>{t('sync.conflict.elsewhere')}</Text>;
  const theirs = fromRow(result.record);
  const isDelete = change.op === 'delete';
  const differences = isDelete
    ? differencesBetween(change.entity, [action.former[index] ?? {}, theirs], wording)
    : differencesBetween(change.entity, [{...theirs, ...mine}, theirs], wording, Object.keys(mine));
  const isDeleted = result.code === 'deleted';
  const isRepeat = action.isRevived && change.baseVersion === 0;
  const former = action.former[index] ?? {};
  const isApart = Object.keys(mine).every(field => former[field] === (theirs[field] ?? null));
  const author = isRepeat ? 'lastChangedBy' : 'changedBy';
  return (
    <>
      {isRepeat && <Text>{t('sync.conflict.restored')}</Text>}
      <Text variant="detail">
        {t(`sync.conflict.${isDeleted ? 'deletedBy' : author}`, {
          name: recordName('officer', result.by ?? '', wording.book),
          when: whenText(result.at ?? 0, today, wording.formats),
        })}
      </Text>
      {isDelete && <Text>{t('sync.conflict.deletedByMe')}</Text>}
      {!isDelete && !isDeleted && !isRepeat && (isApart || differences.length === 0) && (
        <Text>{t('sync.conflict.sameValues')}</Text>
      )}
      <FieldComparison
        differences={differences}
        titles={[
          t(isDelete ? 'sync.conflict.before' : 'sync.conflict.mine'),
          t(isDeleted ? 'sync.conflict.before' : 'sync.conflict.server'),
        ]}
      />
    </>
  );
}

function NumberConflict(props: Props) {
  const {change, result} = props;
  const {t} = useTranslation();
  const [wording, stack] = [useWording(), useStack()];
  const mine: Fields = {...useRecord('identifier', change.recordId), ...change.payload};
  const {value = mine.value} = useMyFields(props);
  const holder = useRecord('client', result.record && String(result.record.data.clientId));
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
      <Text variant="detail">
        {t(value === mine.value ? 'sync.conflict.mendNumber' : 'sync.conflict.numberMended')}
      </Text>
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

function SheetConflict({action, result}: Props) {
  const {t} = useTranslation();
  const hasReview = action.results?.some(each => each.status === 'ok' && each.review);
  return (
    <>
      <Text>{t('sync.conflict.sheet')}</Text>
      {hasReview && <Text variant="detail">{t('sync.conflict.sheetDiffers')}</Text>}
      <DifferingRows
        rows={rowsIn(action.changes)}
        postedSheetId={result.record?.id ?? ''}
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
