import type {z} from 'zod';
import {
  OWN_PASSWORD_PATH,
  PASSWORD_LENGTH,
  passwordFormSchema,
} from '@field/core/protocol/passwords';
import {savedOnline} from '../../components/api/savedOnline';
import {useWorkspace} from '../../components/context/workspace';
import {FormDialog} from '../../components/form/FormDialog';
import {TextField} from '../../components/form/TextField';
import {toast} from '../../components/toast/toast';
import {useTranslation} from '../../locales/useTranslation';

const FIELDS = ['currentPassword', 'newPassword', 'repeatPassword'] as const;

export function ChangePasswordDialog({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {api} = useWorkspace();

  async function change({currentPassword, newPassword}: z.output<typeof passwordFormSchema>) {
    await api.post(OWN_PASSWORD_PATH, {currentPassword, newPassword});
    toast.success(t('ownPassword.done'));
  }

  return (
    <FormDialog
      title={t('ownPassword.title')}
      detail={t('ownPassword.detail')}
      schema={passwordFormSchema}
      defaults={{currentPassword: '', newPassword: '', repeatPassword: ''}}
      onSave={typed =>
        savedOnline(change(typed), {
          wrongPassword: 'currentPassword',
          tooManyPasswords: 'currentPassword',
        })
      }
      onClose={onClose}>
      {FIELDS.map(name => (
        <TextField
          key={name}
          required
          secureTextEntry
          autoFocus={name === 'currentPassword'}
          autoCapitalize="none"
          name={name}
          icon="lock"
          label={t(`ownPassword.${name}`)}
          hint={name === 'newPassword' ? t('ownPassword.hint', PASSWORD_LENGTH) : undefined}
        />
      ))}
    </FormDialog>
  );
}
