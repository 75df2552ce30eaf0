import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {birthDateOf, type TypedPersonal} from '@field/core/clients/personalForm';
import {checkAge, GENDERS} from '@field/core/clients/client';
import {ageOn} from '@field/core/values/dates';
import {Button} from '../../../components/Button';
import {useBranch, useToday} from '../../../components/context/workspace';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {TextField} from '../../../components/form/TextField';
import {DateField, PhoneField} from '../../../components/form/typedFields';
import {Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import {namesIn, useSection} from './useSection';

function BirthField({path}: {path?: string}) {
  const {t} = useTranslation();
  const [branch, today] = [useBranch(), useToday()];
  const {typed, nameOf, errorOf, set} = useSection<TypedPersonal>(path);
  const [hasSwitched, setSwitched] = useState(false);
  const isAge = typed.birthDateEstimated;
  const date = birthDateOf(typed, {branch, today});

  function switchKind() {
    setSwitched(true);
    set('birthDateEstimated', !isAge);
  }

  const below = (
    <Row wrap gap="none" style={styles.underField}>
      <Text
        variant="detail"
        style={styles.age}
        tone={date && checkAge(date, today) ? 'warning' : undefined}>
        {date && date <= today && !errorOf(isAge ? 'age' : 'dateOfBirth')
          ? t(isAge ? 'clientForms.aboutAge' : 'clientForms.yearsOld', {age: ageOn(date, today)})
          : ''}
      </Text>
      <Button
        variant="link"
        label={t(isAge ? 'clientForms.giveDate' : 'clientForms.giveAge')}
        onPress={switchKind}
      />
    </Row>
  );
  const shared = {required: true, icon: 'cake-variant', autoFocus: hasSwitched, below} as const;
  return isAge ? (
    <TextField {...shared} name={nameOf('age')} label={t('clientForms.age')} inputMode="numeric" />
  ) : (
    <DateField {...shared} name={nameOf('dateOfBirth')} label={t('records.field.dateOfBirth')} />
  );
}

/** Its schema is `personalForm`. `path` is where its values sit, if not at the top of the form. */
export function PersonalFields({path, autoFocus}: {path?: string; autoFocus?: boolean}) {
  const {t} = useTranslation();
  const nameOf = namesIn<TypedPersonal>(path);
  const name = {required: true, icon: 'account', autoCapitalize: 'words'} as const;
  return (
    <>
      <TextField
        {...name}
        name={nameOf('firstName')}
        label={t('records.field.firstName')}
        autoFocus={autoFocus}
      />
      <TextField {...name} name={nameOf('lastName')} label={t('records.field.lastName')} />
      <BirthField path={path} />
      <ChoiceChips
        required
        name={nameOf('gender')}
        label={t('records.field.gender')}
        options={GENDERS.map(value => ({value, label: t(`words.gender.${value}`)}))}
      />
      <PhoneField name={nameOf('phone')} label={t('records.field.phone')} />
      <TextField
        name={nameOf('relativeName')}
        label={t('records.field.relativeName')}
        icon="account-multiple"
        autoCapitalize="words"
      />
      <TextField
        name={nameOf('memberNumber')}
        label={t('records.field.memberNumber')}
        icon="pound"
        autoCapitalize="characters"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its text.
  underField: {marginTop: -space.xs, marginBottom: -space.sm},
  // In large text the link drops to a line of its own.
  age: {flexGrow: 1, paddingVertical: space.xs, paddingRight: space.md},
});
