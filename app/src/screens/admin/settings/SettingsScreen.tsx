import {useState} from 'react';
import {z} from 'zod';
import {branchSettingsSchema, SETTINGS_ID, settingsOf} from '@field/core/branch/branchSettings';
import {clearable} from '@field/core/clients/formSchema';
import {creation, revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch} from '../../../components/context/workspace';
import {SelectField, SwitchField} from '../../../components/form/choiceFields';
import {Form} from '../../../components/form/Form';
import {TextField} from '../../../components/form/TextField';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {Column} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {languageOptions} from '../../../locales/languageChoice';
import {useTranslation} from '../../../locales/useTranslation';

const schema = z.object({
  requiresPin: z.boolean(),
  masksAadhaar: z.boolean(),
  complaintsContact: clearable(branchSettingsSchema.shape.complaintsContact.unwrap()),
  receiptLanguage: clearable(branchSettingsSchema.shape.receiptLanguage.unwrap()),
});

export function SettingsScreen() {
  const {t} = useTranslation();
  const [store, {country}] = [useStore(), useBranch()];
  const [opened] = useState(() => store.book.get('branchSettings', SETTINGS_ID));
  const {
    requiresPin,
    masksAadhaar,
    complaintsContact = '',
    receiptLanguage = '',
  } = settingsOf(store.book);
  const form = useSchemaForm(schema, {
    requiresPin,
    masksAadhaar,
    complaintsContact,
    receiptLanguage,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = form.submit(async fields => {
    const outcome = await store.save([
      opened
        ? revision('branchSettings', SETTINGS_ID, fields, {opened})
        : creation('branchSettings', SETTINGS_ID, fields),
    ]);
    if (outcome.ok) leave();
    else form.showProblems(outcome.problems);
  });

  return (
    <Screen
      title={t('settings.title')}
      footer={<Button tone="success" label={t('common.save')} onPress={save} />}>
      <Card>
        <Form form={form} onSubmit={save}>
          <Setting name="requiresPin" />
          {country === 'IN' && <Setting name="masksAadhaar" />}
          <TextField
            name="complaintsContact"
            icon="phone"
            label={t('records.field.complaintsContact')}
            hint={t('settings.complaintsContact')}
          />
          <SelectField
            name="receiptLanguage"
            icon="translate"
            label={t('records.field.receiptLanguage')}
            options={[...languageOptions(), {value: '', label: t('settings.officersLanguage')}]}
          />
        </Form>
      </Card>
    </Screen>
  );
}

function Setting({name}: {name: 'requiresPin' | 'masksAadhaar'}) {
  const {t} = useTranslation();
  return (
    <Column gap="none">
      <SwitchField name={name} label={t(`records.field.${name}`)} />
      <Text variant="detail">{t(`settings.${name}`)}</Text>
    </Column>
  );
}
