import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import {isUnlikelyAge} from '@field/core/clients/familyAges';
import {type FamilyMember, familyMemberSchema, RELATIONS} from '@field/core/clients/familyMember';
import {labelField} from '@field/core/records/fields';
import {ageOn} from '@field/core/values/dates';
import {blankOr, typedBirthDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {creation, revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {ChoiceChips, SwitchField} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {DateField} from '../../../components/form/typedFields';
import {useSaveEdit} from '../../../components/records/useSaveEdit';
import {useTranslation} from '../../../locales/useTranslation';

const {shape} = familyMemberSchema;

const schemaFor = (branch: Branch, today: string) =>
  z.object({
    name: shape.name,
    relation: z.string().pipe(shape.relation),
    dateOfBirth: blankOr(typedBirthDate(branch, today)).transform(date => date ?? null),
    occupation: blankOr(labelField).transform(text => text ?? null),
    isDependent: z.boolean(),
  });

type Clean = z.output<ReturnType<typeof schemaFor>>;

type Props = {clientId: string; opened?: FamilyMember; onClose(): void};

/** Adds a member, or edits the one that is `opened`. */
export function MemberDialog({clientId, opened, onClose}: Props) {
  const {t} = useTranslation();
  const [store, branch, today, edit] = [useStore(), useBranch(), useToday(), useSaveEdit()];

  function isAgeMeant({name, relation, dateOfBirth}: Clean) {
    const born = store.book.get('client', clientId)?.dateOfBirth;
    const isAsBefore = relation === opened?.relation && dateOfBirth === opened.dateOfBirth;
    if (!born || !dateOfBirth || isAsBefore) return true;
    if (!isUnlikelyAge({relation, dateOfBirth}, born, today)) return true;
    return confirm({
      title: t('family.unlikely.title', {
        name,
        age: t('family.age', {count: ageOn(dateOfBirth, today)}),
      }),
      detail: t('family.unlikely.detail', {
        relation: t(`words.relation.${relation}`),
        age: ageOn(born, today),
      }),
      confirmLabel: t('family.unlikely.keep'),
      cancelLabel: t('family.unlikely.correct'),
    });
  }

  async function save(fields: Clean) {
    if (!(await isAgeMeant(fields))) return {ok: false, problems: []};
    return opened
      ? edit.save(revision('familyMember', opened.id, fields, {opened}))
      : store.save(newId => [creation('familyMember', newId(), {...fields, clientId})]);
  }

  return (
    <FormDialog
      title={t(opened ? 'family.editTitle' : 'family.add')}
      tone="success"
      schema={schemaFor(branch, today)}
      defaults={{
        name: opened?.name ?? '',
        relation: opened?.relation ?? '',
        dateOfBirth: opened?.dateOfBirth ? toTypedDate(opened.dateOfBirth, branch.country) : '',
        occupation: opened?.occupation ?? '',
        isDependent: opened?.isDependent ?? false,
      }}
      onSave={save}
      onClose={onClose}>
      <TextField
        name="name"
        label={t('family.name')}
        icon="account"
        autoCapitalize="words"
        required
      />
      <ChoiceChips
        name="relation"
        label={t('family.relation')}
        options={RELATIONS.map(value => ({value, label: t(`words.relation.${value}`)}))}
        required
      />
      <DateField isBirthDate name="dateOfBirth" label={t('family.dateOfBirth')} />
      <TextField name="occupation" label={t('family.occupation')} icon="briefcase" />
      <SwitchField name="isDependent" label={t('family.isDependent')} />
      {edit.dialog}
    </FormDialog>
  );
}
