import {useFormContext, useWatch} from 'react-hook-form';
import type {TypedCenter} from '@field/core/centers/forms';
import {MEETING_INTERVALS, nextRegularDay, WEEKS_OF_MONTH} from '@field/core/centers/meetings';
import {comingMeetingDays, meetingDaysFor, MONTHLY} from '@field/core/centers/rescheduling';
import type {Center} from '@field/core/centers/center';
import type {IsoDate} from '@field/core/values/dates';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {ChoiceChips, SelectField} from '../../../components/form/choiceFields';
import {TextField} from '../../../components/form/TextField';
import {PhoneField} from '../../../components/form/typedFields';
import {weekOfMonthText} from '../../../components/records/fieldText';
import {useTranslation} from '../../../locales/useTranslation';
import {MustUpdateNotice} from '../../admin/officers/MustUpdateNotice';
import {dayText, nextMeetingText, WEEKDAYS} from './meetingText';
import {useOfficerOptions} from './useOfficerOptions';

/** What only the administrator sets. */
export function ScheduleFields({today, opened}: {today: IsoDate; opened?: Center}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const {setValue} = useFormContext<TypedCenter>();
  const {meetingWeekday = 0, everyWeeks = 1, turn = 0, officerId} = useWatch<TypedCenter>();
  const [former, chosen] = [
    useRecord('officer', opened?.officerId),
    useRecord('officer', officerId),
  ];
  const isMoving = former && chosen && former.id !== chosen.id;
  return (
    <Card>
      <TextField
        required
        name="name"
        icon="home-group"
        label={t('centers.form.name')}
        autoCapitalize="words"
      />
      <SelectField
        required
        name="officerId"
        icon="account-tie"
        label={t('centers.officer')}
        options={useOfficerOptions()}
        hint={isMoving ? t('centers.form.moves', {from: former.name, to: chosen.name}) : undefined}
      />
      <ChoiceChips
        required
        name="meetingWeekday"
        label={t('centers.form.weekday')}
        options={WEEKDAYS.map(value => ({value, label: formats.shortWeekday(value)}))}
      />
      <TextField
        required
        name="meetingTime"
        icon="clock-outline"
        inputMode="decimal"
        label={t('centers.form.time')}
        hint={t('centers.form.timeHint')}
      />
      <ChoiceChips
        name="everyWeeks"
        label={t('centers.form.every')}
        options={[
          ...MEETING_INTERVALS.map(count => ({
            value: count,
            label: t('centers.form.everyWeeks', {count}),
          })),
          {value: MONTHLY, label: t('centers.form.monthly')},
        ]}
        onChange={() => setValue('turn', 0)}
      />
      {everyWeeks === MONTHLY && meetingWeekday > 0 && (
        <ChoiceChips
          name="turn"
          label={t('centers.form.weekOfMonth', {weekday: formats.weekday(meetingWeekday)})}
          hint={nextMeetingText(
            nextRegularDay(meetingDaysFor({meetingWeekday, everyWeeks, turn}, today), today),
            today,
            formats,
          )}
          options={WEEKS_OF_MONTH.map((week, value) => ({value, label: weekOfMonthText(week)}))}
        />
      )}
      {everyWeeks === MONTHLY && <MustUpdateNotice />}
      {everyWeeks > 1 && meetingWeekday > 0 && (
        <ChoiceChips
          name="turn"
          label={t('centers.form.turn')}
          options={comingMeetingDays({meetingWeekday, everyWeeks}, today).map((date, value) => ({
            value,
            label: dayText(date, today, formats),
          }))}
        />
      )}
    </Card>
  );
}

/** What an officer learns on the spot. */
export function PlaceFields() {
  const {t} = useTranslation();
  return (
    <Card>
      <TextField
        name="village"
        icon="map-marker"
        label={t('centers.detail.village')}
        autoCapitalize="words"
      />
      <TextField
        name="meetingPlace"
        icon="tree"
        label={t('centers.detail.place')}
        hint={t('centers.form.placeHint')}
      />
      <TextField
        name="contactName"
        icon="account"
        label={t('centers.form.contactName')}
        autoCapitalize="words"
      />
      <PhoneField name="contactPhone" label={t('centers.form.contactPhone')} />
      <TextField multiline name="notes" label={t('centers.detail.notes')} />
    </Card>
  );
}
