import {useWatch} from 'react-hook-form';
import {personalForm, toTypedPersonal} from '@field/core/clients/personalForm';
import type {Client} from '@field/core/clients/client';
import {revision} from '@field/offline/store/edits';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {GoneScreen} from '../../../components/GoneScreen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {LookAlikeNotices} from '../clientForms/LookAlikeNotices';
import {PersonalFields} from '../clientForms/PersonalFields';
import {EditFrame} from './EditFrame';
import {useOpened} from './useOpened';

export function EditClientScreen({route}: ScreenProps<'EditClient'>) {
  const opened = useOpened('client', route.params.clientId);
  return opened ? <PersonalForm opened={opened} /> : <GoneScreen entity="client" />;
}

function PersonalForm({opened}: {opened: Client}) {
  const {t} = useTranslation();
  const book = useBook(present => present, []);
  const setting = {branch: useBranch(), today: useToday(), opened, book};
  const form = useSchemaForm(personalForm(setting), toTypedPersonal(opened, setting));
  useWatch({control: form.control});
  return (
    <EditFrame
      title={t('profile.personal.title')}
      form={form}
      onSave={(fields, save) => save(revision('client', opened.id, fields, {opened}))}>
      <Card>
        <PersonalFields />
      </Card>
      {form.formState.isDirty && <LookAlikeNotices typed={form.getValues()} clientId={opened.id} />}
    </EditFrame>
  );
}
