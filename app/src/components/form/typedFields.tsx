import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {partsOf} from '@field/core/values/dates';
import {isUnusualPhone, parsePhone} from '@field/core/values/phones';
import {
  dateOrderOf,
  maskTypedDate,
  parseTypedDate,
  toTypedDate,
} from '@field/core/values/typedDates';
import {Calendar} from '../../device/Calendar';
import {useTranslation} from '../../locales/useTranslation';
import {useBranch, useFormats, useToday} from '../context/workspace';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {TextField, type TextFieldProps} from './TextField';

/** A date typed as digits in the branch's order. Its schema is `typedDate` or `typedBirthDate`. */
export function DateField({isBirthDate, ...props}: TextFieldProps & {isBirthDate?: boolean}) {
  const {t} = useTranslation();
  const {country} = useBranch();
  const [today, formats] = [useToday(), useFormats()];
  const {setValue} = useFormContext();
  const [startAt, setStartAt] = useState<string>();
  const text: string = useWatch({name: props.name}) ?? '';
  const typed = parseTypedDate(text, country, isBirthDate ? partsOf(today).year : undefined);
  // A date that was not typed in full is shown as it was understood, above all its century.
  const inWords =
    typed.ok && text !== toTypedDate(typed.value, country) && formats.date(typed.value);

  function closeCalendar(date?: string) {
    setStartAt(undefined);
    if (date) setValue(props.name, toTypedDate(date, country), {shouldDirty: true});
  }

  return (
    <>
      <TextField
        icon="calendar"
        inputMode="numeric"
        placeholder={t(`common.datePattern.${dateOrderOf(country)}`)}
        mask={keys => maskTypedDate(keys, country)}
        trailing={
          Calendar && (
            <IconButton
              icon="calendar-search"
              label={t('common.openCalendar')}
              onPress={() => setStartAt(typed.ok ? typed.value : today)}
            />
          )
        }
        {...props}
        hint={inWords || props.hint}
      />
      {Calendar && !!startAt && <Calendar date={startAt} onClose={closeCalendar} />}
    </>
  );
}

/** Its schema is `typedAmount`. */
export const AmountField = (props: TextFieldProps) => (
  <TextField icon="cash" inputMode="decimal" {...props} />
);

/** Its schema is `typedPhone`. */
export function PhoneField(props: TextFieldProps) {
  const {t} = useTranslation();
  const {country} = useBranch();
  const phone = parsePhone(useWatch({name: props.name}) ?? '', country);
  const doubt = phone.ok && isUnusualPhone(phone.value, country) && (
    <Text variant="detail" tone="warning">
      {t('common.unusualPhone')}
    </Text>
  );
  return <TextField icon="phone" inputMode="tel" below={doubt} {...props} />;
}
