import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {Meeting} from '@field/core/centers/calendar';
import {
  daysToMoveTo,
  MEETING_CHOICES,
  meetingChangeForm,
  type TypedMeetingChange,
} from '@field/core/centers/calendarForms';
import type {Center} from '@field/core/centers/center';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useFormats, useProfile, useToday} from '../../../components/context/workspace';
import {ChoiceChips, SelectField} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {useTranslation} from '../../../locales/useTranslation';
import {dayText} from '../centers/meetingText';

type Props = {center: Center; meeting: Meeting};

function ChangeFields({center, meeting}: Props) {
  const {t} = useTranslation();
  const [formats, today, {role}] = [useFormats(), useToday(), useProfile()];
  const choice = useWatch<TypedMeetingChange, 'choice'>({name: 'choice'});
  const days = useBook(
    book => daysToMoveTo(book, center, meeting, {role, today}),
    [center, meeting, role, today],
  );
  return (
    <>
      <ChoiceChips
        name="choice"
        label={t('meetings.change.choice')}
        hint={t(`meetings.change.effect.${choice}`, {day: formats.longDate(meeting.regularDay)})}
        options={MEETING_CHOICES.filter(value => value !== 'restore' || meeting.change).map(
          value => ({value, label: t(`meetings.change.choices.${value}`)}),
        )}
      />
      {choice === 'move' && (
        <SelectField
          required
          name="movedTo"
          icon="calendar"
          label={t('meetings.change.day')}
          emptyText={t('meetings.change.noDays')}
          options={days.map(value => {
            const day = dayText(value, today, formats);
            return {value, label: value < today ? t('meetings.change.pastDay', {day}) : day};
          })}
        />
      )}
      {choice !== 'restore' && (
        <TextField
          required
          name="reason"
          icon="text"
          label={t('common.reason')}
          hint={t('meetings.change.reasonHint')}
        />
      )}
    </>
  );
}

/** Moves a meeting, calls it off, or undoes either. */
export function MeetingChangeDialog({onClose, ...props}: Props & {onClose(): void}) {
  const {t} = useTranslation();
  const [store, formats] = [useStore(), useFormats()];
  const [{change: opened, regularDay: date}] = useState(props.meeting);
  const {id: centerId, name} = props.center;
  const defaults: TypedMeetingChange = {
    choice: opened && !opened.movedTo ? 'callOff' : 'move',
    movedTo: opened?.movedTo ?? '',
    reason: opened?.reason ?? '',
  };
  return (
    <FormDialog
      title={t('meetings.change.title', {day: formats.shortDate(date)})}
      detail={name}
      tone="success"
      schema={meetingChangeForm}
      defaults={defaults}
      onSave={fields =>
        store.save(newId => {
          if (!opened) return [creation('meetingChange', newId(), {centerId, date, ...fields})];
          if (!fields.reason) return [deletion('meetingChange', opened.id)];
          return [revision('meetingChange', opened.id, fields, {opened})];
        })
      }
      onClose={onClose}>
      <ChangeFields {...props} />
    </FormDialog>
  );
}
