import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {HistoryEntry} from '@field/core/protocol/history';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {Pill, StatusPill} from '../../../components/Pill';
import {type Difference, differencesBetween} from '../../../components/records/differences';
import {FactLine} from '../../../components/records/FactLine';
import {
  entityLabel,
  fieldText,
  recordName,
  type Wording,
} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import {t as translate} from '../../../locales/i18n';
import {useTranslation} from '../../../locales/useTranslation';
import type {UnsentEntry} from './unsentEntries';

const LOOKS = {
  create: {icon: 'plus-circle-outline', iconTone: 'success'},
  update: {icon: 'pencil-outline', iconTone: 'primary'},
  delete: {icon: 'delete-outline', iconTone: 'danger'},
} as const;

function subjectOf({entity, record}: HistoryEntry, wording: Wording): string {
  const text = (field: string) => fieldText(entity, field, record[field], wording);
  if (entity === 'identifier') return text(record.label ? 'label' : 'type');
  if (entity === 'address') {
    return translate('profile.addresses.named', {type: text('type'), village: text('village')});
  }
  if (entity === 'group') return translate('history.group', {name: text('name')});
  return entityLabel(entity);
}

function titleOf(entry: HistoryEntry, wording: Wording): string {
  const {entity, op, record} = entry;
  if (entity !== 'meetingChange')
    return translate(`history.${op}`, {what: subjectOf(entry, wording)});
  const outcome = op === 'delete' ? 'restored' : record.movedTo ? 'moved' : 'calledOff';
  return translate(`meetings.history.${outcome}`, {
    day: fieldText(entity, 'date', record.date, wording),
  });
}

/** An added or deleted record lists its facts, but for those that its title or screen gives. */
function factsOf({entity, op, record, former}: HistoryEntry, wording: Wording): Difference[] {
  if (op === 'update') {
    return differencesBetween(entity, [{...record, ...former}, record], wording);
  }
  const implied = [
    'type',
    'label',
    'clientId',
    ...(entity === 'group' ? ['centerId', 'name'] : []),
    ...(entity === 'meetingChange' ? ['centerId', 'date'] : []),
  ];
  return differencesBetween(entity, [{}, record], wording).filter(
    ({field}) => !implied.includes(field),
  );
}

type Props = {entry: HistoryEntry; state?: UnsentEntry['state']};

export function HistoryCard({entry, state}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const [isUnmasked, setUnmasked] = useState(false);
  const wording = {...useWording(), isUnmasked};
  const {entity, op, officerId, at} = entry;
  const facts = factsOf(entry, wording);
  const title = titleOf(entry, wording);
  const mark =
    state === 'queued' ? (
      <Pill label={t('records.unsynced')} tone="neutral" />
    ) : (
      state && <StatusPill status={state} />
    );
  return (
    <Card dense role="group" aria-label={title}>
      <ListRow
        {...LOOKS[op]}
        title={title}
        detail={t('history.byline', {
          name: recordName('officer', officerId, wording.book),
          when: whenText(at, today, wording.formats),
        })}
        trailing={mark}
      />
      <Column gap={op === 'update' ? 'sm' : 'xs'} style={styles.facts}>
        {facts.map(({field, label, left, right, isAnotherFile}) =>
          op !== 'update' ? (
            <FactLine key={field} label={label} value={right} />
          ) : (
            <Column key={field} gap="none" accessible>
              <Text variant="detail">{label}</Text>
              <Text>{isAnotherFile ? t('history.replaced') : right}</Text>
              {!isAnotherFile && <Text variant="detail">{t('history.was', {value: left})}</Text>}
            </Column>
          ),
        )}
        {entity === 'identifier' && facts.some(({field}) => field === 'value') && (
          <Button
            variant="link"
            icon={isUnmasked ? 'eye-off-outline' : 'eye-outline'}
            label={t(isUnmasked ? 'history.hideNumber' : 'history.showNumber')}
            onPress={() => setUnmasked(!isUnmasked)}
            style={styles.reveal}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {marginLeft: space.xl + space.md, paddingBottom: space.md},
  reveal: {alignSelf: 'flex-start', marginVertical: -space.sm},
});
