import {useEffect} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {isKeptMasked} from '@field/core/clients/identifier';
import {
  doubtAbout,
  type IdentifierSetting,
  rivalOfTyped,
  scannedEndOf,
  type TypedIdentifier,
} from '@field/core/clients/identifierForm';
import {
  expiryState,
  foldIdentifier,
  groupIdentifier,
  IDENTIFIER_TYPES,
  isAadhaar,
  isNumericIdentifier,
  judgeIdentifier,
  maskedAadhaar,
} from '@field/core/values/identifiers';
import {typedDate} from '@field/core/values/typed';
import {Button} from '../../../components/Button';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {TextField} from '../../../components/form/TextField';
import {DateField} from '../../../components/form/typedFields';
import {IconLine} from '../../../components/rows';
import {nationalIdLabel} from '../../../components/records/fieldText';
import {useTranslation} from '../../../locales/useTranslation';
import {ClientNotice} from './ClientNotice';
import {useSection} from './useSection';

type Props = {
  /** Where its values sit, if not at the top of the form. */
  path?: string;
  opened?: IdentifierSetting['opened'];
  autoFocus?: boolean;
  /** False in a dialog, from which another client cannot be opened. */
  canOpen?: boolean;
};

function NumberFields({path, opened, autoFocus, canOpen}: Props) {
  const {t} = useTranslation();
  const [branch, store] = [useBranch(), useStore()];
  const {country} = branch;
  const {trigger} = useFormContext();
  const {typed, nameOf, errorOf, set} = useSection<TypedIdentifier>(path);
  const {type, label} = typed;
  const value = foldIdentifier(typed.value);
  const holder = useBook(
    book => book.get('client', rivalOfTyped(typed, {branch, book, opened})?.clientId),
    [type, label, value, opened],
  );
  const doubt = doubtAbout(typed, {branch, book: store.book, opened});
  const isRetyping = doubt && (errorOf('value') === doubt.code || typed.retyped !== '');
  const isConfirmed = value === foldIdentifier(typed.retyped);
  const isDoubtful = value !== '' && judgeIdentifier(type, value, country) === 'doubtful';

  // The number's error also depends on these, and the form rechecks only the field that changed.
  const nameToRecheck = errorOf('value') && nameOf('value');
  useEffect(() => {
    if (nameToRecheck) void trigger(nameToRecheck);
  }, [type, label, isConfirmed, nameToRecheck, trigger]);

  const card =
    (type === 'nationalId' && nationalIdLabel(country)) || t(`words.identifierType.${type}`);
  const grouped = (text: string) => groupIdentifier(type, text, country);
  const typing = (field: 'value' | 'retyped') =>
    ({
      name: nameOf(field),
      icon: 'card-account-details',
      autoCapitalize: 'characters',
      inputMode: isNumericIdentifier(type, country) ? 'numeric' : 'text',
      // Regrouping moves the cursor, so an edit in the middle is grouped only when the field is left.
      mask: (text: string) => (text.startsWith(typed[field]) ? grouped(text) : text),
      onFocusChange: (isFocused: boolean) => isFocused || set(field, grouped(typed[field])),
    }) as const;
  const scannedEnd = scannedEndOf(typed);
  const hints = [
    isDoubtful && t('clientForms.doubtful'),
    scannedEnd && t('clientForms.masked.scanned', {digits: scannedEnd}),
    isKeptMasked(type, store.book, country) &&
      value !== opened?.value &&
      t('clientForms.masked.byBranch'),
  ];
  // The keypad has no X, so four digits are turned into a masked number by a button.
  const end = value || scannedEnd;
  const maskButton = isAadhaar(type, country) && /^\d{4}$/.test(end) && (
    <Button
      variant="link"
      label={t('clientForms.masked.keep')}
      onPress={() => set('value', grouped(maskedAadhaar(end)))}
      style={styles.maskButton}
    />
  );
  return (
    <>
      <TextField
        {...typing('value')}
        required
        label={type === 'other' ? t('clientForms.cardNumber') : t('clientForms.number', {card})}
        hint={hints.filter(Boolean).join(' ')}
        below={maskButton}
        autoFocus={autoFocus}
      />
      {holder && <ClientNotice title={t('clientForms.holder')} client={holder} canOpen={canOpen} />}
      {isRetyping && (
        <TextField
          {...typing('retyped')}
          label={t('clientForms.retype')}
          hint={t(isConfirmed ? 'clientForms.unverified' : 'clientForms.retypeHint')}
        />
      )}
    </>
  );
}

/** Its schema is `identifierForm`. */
export function IdentifierFields(props: Props) {
  const {t} = useTranslation();
  const [branch, today] = [useBranch(), useToday()];
  const {typed, nameOf, set} = useSection<TypedIdentifier>(props.path);
  const expiry = expiryState(typedDate(branch).safeParse(typed.expiry).data, today);
  return (
    <>
      <ChoiceChips
        required
        name={nameOf('type')}
        label={t('records.field.type')}
        options={IDENTIFIER_TYPES.map(value => ({
          value,
          label: t(`words.identifierType.${value}`),
        }))}
        onChange={type => set('value', groupIdentifier(type, typed.value, branch.country))}
      />
      {typed.type === 'other' && (
        <TextField
          required
          name={nameOf('label')}
          label={t('records.field.label')}
          icon="tag"
          placeholder={t('clientForms.kindOfCardExample')}
        />
      )}
      <NumberFields {...props} />
      <DateField
        name={nameOf('expiry')}
        label={t('records.field.expiry')}
        below={
          expiry !== 'valid' && (
            <IconLine icon="alert" tone="warning" text={t(`clientForms.expiry.${expiry}`)} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({maskButton: {alignSelf: 'flex-start'}});
