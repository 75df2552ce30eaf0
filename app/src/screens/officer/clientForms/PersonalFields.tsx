import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {lookAlikesOf, sharersOfPhone} from '@field/core/clients/lookAlikes';
import {birthDateOf, type TypedPersonal} from '@field/core/clients/personalForm';
import {checkAge, displayNameOf, GENDERS} from '@field/core/entities/client';
import {ageOn} from '@field/core/values/dates';
import {parsePhone} from '@field/core/values/phones';
import {Button} from '../../../components/Button';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {TextField} from '../../../components/form/TextField';
import {DateField, PhoneField} from '../../../components/form/typedFields';
import {Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import {ClientNotice} from './ClientNotice';
import {useSection} from './useSection';

const MOST_NOTICES = 3;

function BirthField({path}: {path?: string}) {
  const {t} = useTranslation();
  const [branch, today] = [useBranch(), useToday()];
  const {typed, nameOf, set} = useSection<TypedPersonal>(path);
  const [hasSwitched, setSwitched] = useState(false);
  const isAge = typed.birthDateEstimated;
  const date = birthDateOf(typed, {branch, today});

  function switchKind() {
    setSwitched(true);
    set('birthDateEstimated', !isAge);
  }

  const below = (
    <Row spread style={styles.underField}>
      <Text variant="detail" tone={date && checkAge(date, today) ? 'warning' : undefined}>
        {date && date <= today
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
  const {nameOf} = useSection<TypedPersonal>(path);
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
    </>
  );
}

/** The clients whom the typed details resemble, and those who only share the phone. */
export function useLookAlikes(typed: TypedPersonal, id?: string) {
  const [branch, today] = [useBranch(), useToday()];
  const {birthDateEstimated} = typed;
  const name = typed.firstName.trim() && typed.lastName.trim() && displayNameOf(typed);
  const dateOfBirth = birthDateOf(typed, {branch, today});
  const parsed = parsePhone(typed.phone, branch.country);
  const phone = parsed.ok ? parsed.value : undefined;
  const alike = useBook(
    book =>
      name && dateOfBirth ? lookAlikesOf(book, {id, name, dateOfBirth, birthDateEstimated}) : [],
    [id, name, dateOfBirth, birthDateEstimated],
  );
  const sharers = useBook(book => (phone ? sharersOfPhone(book, phone, id) : []), [id, phone]);
  // One who has the phone as well is the likeliest of all.
  const both = alike.filter(client => sharers.includes(client));
  return {
    alike: [...new Set([...both, ...alike])],
    sharers: sharers.filter(client => !both.includes(client)),
  };
}

type NoticesProps = {path?: string; clientId?: string; canOpen?: boolean};

/** Warnings that never block, for under `PersonalFields`. `clientId` is the client being edited. */
export function LookAlikeNotices({path, clientId, canOpen}: NoticesProps) {
  const {t} = useTranslation();
  const {alike, sharers} = useLookAlikes(useSection<TypedPersonal>(path).typed, clientId);
  const notices = [
    ...alike.slice(0, MOST_NOTICES).map(client => ({client, title: t('clientForms.lookAlike')})),
    ...sharers.slice(0, MOST_NOTICES).map(client => ({client, title: t('clientForms.samePhone')})),
  ];
  const count = alike.length + sharers.length - notices.length;
  return (
    <>
      {notices.map(notice => (
        <ClientNotice key={notice.client.id} {...notice} canOpen={canOpen} />
      ))}
      {count > 0 && <Text variant="detail">{t('clientForms.moreAlike', {count})}</Text>}
    </>
  );
}

// The link's touch target is taller than its text.
const styles = StyleSheet.create({underField: {marginTop: -space.xs, marginBottom: -space.md}});
