import DateTimePicker from '@react-native-community/datetimepicker';
import {useMemo} from 'react';
import {Platform} from 'react-native';
import {dayOf} from '@field/core/values/dates';
import type {CalendarView} from './calendar.types';

/** A dialog on Android, and a calendar in the page on iOS. UTC keeps the day from shifting. */
export const Calendar: CalendarView | undefined = function SystemCalendar({date, onClose}) {
  const value = useMemo(() => new Date(`${date}T12:00:00Z`), [date]);
  return (
    <DateTimePicker
      value={value}
      mode="date"
      timeZoneName="UTC"
      themeVariant="light"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={(_event, chosen) => onClose(dayOf(chosen.getTime(), 'UTC'))}
      onDismiss={() => onClose()}
    />
  );
};
