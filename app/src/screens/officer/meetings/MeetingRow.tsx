import {useState} from 'react';
import type {Center} from '@field/core/centers/center';
import {mayChangeDay} from '@field/core/centers/meetingChange';
import {sheetKey} from '@field/core/collections/collectionSheet';
import type {CalendarEntry} from '@field/core/collections/pastMeetings';
import {sheetDrafts} from '@field/offline/lending/sheets';
import {useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useProfile, useToday} from '../../../components/context/workspace';
import {IconButton} from '../../../components/IconButton';
import {Pill} from '../../../components/Pill';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {dayText, dotted} from '../centers/meetingText';
import {changeText, reasonOf} from './changeText';
import {MeetingChangeDialog} from './MeetingChangeDialog';

const TONES = {
  held: 'success',
  missed: 'danger',
  unsubmitted: 'warning',
  moved: 'primary',
  calledOff: 'neutral',
  holiday: 'neutral',
} as const;

/** A meeting can be moved to the day of one that is called off. */
export const keyOfEntry = ({date, meeting}: CalendarEntry) => `${date} ${meeting?.regularDay}`;

/** `place` names the center, in a list of several. */
type Props = CalendarEntry & {center: Center; place?: string};

export function MeetingRow({center, place, date, status, meeting, sheet}: Props) {
  const {t} = useTranslation();
  const [formats, today, {role}, stack] = [useFormats(), useToday(), useProfile(), useStack()];
  const [isChanging, setChanging] = useState(false);
  const centerId = center.id;
  const hasDraft = useStoreValue(
    ({localTables}) => !sheet && !!localTables.get(sheetDrafts, sheetKey(centerId, date)),
  );
  const shown = hasDraft ? 'unsubmitted' : status;
  const hasSheet = sheet || hasDraft || (date <= today && !meeting?.isOff);
  const isInReach = mayChangeDay(role, date, today);
  const day = dayText(date, today, formats);
  const change = meeting && (meeting.isOff ? reasonOf(meeting) : changeText(meeting, formats));

  function outcome() {
    if (hasDraft) return t('meetings.unsubmittedDetail');
    if (status === 'missed')
      return t(isInReach ? 'meetings.missedDetail' : 'meetings.missed.tooOld');
    return (
      sheet &&
      t('meetings.held', {
        collected: formats.money(sheet.collectedTotal),
        due: formats.money(sheet.dueTotal),
        present: sheet.presentCount,
        count: sheet.rowCount,
      })
    );
  }

  return (
    <>
      <ListRow
        title={day}
        detail={place}
        trailing={
          shown !== 'planned' && <Pill tone={TONES[shown]} label={t(`meetings.status.${shown}`)} />
        }
        action={
          !sheet &&
          isInReach && (
            <IconButton
              icon="calendar-edit"
              tone="primary"
              label={t('meetings.change.open', {meeting: dotted(day, place)})}
              onPress={() => setChanging(true)}
            />
          )
        }
        onPress={hasSheet ? () => stack.navigate('Sheet', {centerId, date}) : undefined}>
        {[outcome(), change].map(
          line =>
            !!line && (
              <Text key={line} variant="detail">
                {line}
              </Text>
            ),
        )}
        {meeting?.change && <SyncBadge id={meeting.change.id} />}
      </ListRow>
      {isChanging && meeting && (
        <MeetingChangeDialog {...{center, meeting}} onClose={() => setChanging(false)} />
      )}
    </>
  );
}
