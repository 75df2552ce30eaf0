import type {Meeting} from '@field/core/centers/calendar';
import type {Formats} from '@field/core/values/formats';
import {t} from '../../../locales/i18n';

/** Why a meeting is not on its regular day, if it is not. */
export const reasonOf = ({holiday, change}: Meeting) => holiday?.name ?? change?.reason;

/** "Moved from 6 Jan: Wedding" or "No meeting on 6 Jan: Flood". */
export function changeText(meeting: Meeting, {shortDate}: Formats): string | undefined {
  const reason = reasonOf(meeting);
  if (!reason) return undefined;
  return meeting.isOff
    ? t('meetings.noMeetingOn', {day: shortDate(meeting.date), reason})
    : t('meetings.movedFrom', {day: shortDate(meeting.regularDay), reason});
}
