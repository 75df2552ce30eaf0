import type {z} from 'zod';
import {ROLES} from '@field/core/branch/branch';
import {type IssuedPassword, newOfficerSchema} from '@field/core/protocol/signIn';
import {LinkError} from '@field/offline/http/linkError';
import {Dialog} from '../../../components/dialog/Dialog';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useOfficers} from './useOfficers';

type Props = {onAdded(issued: IssuedPassword): void; onClose(): void};

export function NewOfficerDialog({onAdded, onClose}: Props) {
  const {t} = useTranslation();
  const {post} = useOfficers();

  async function add(officer: z.output<typeof newOfficerSchema>) {
    try {
      onAdded(await post<IssuedPassword>('', officer));
      return {ok: true} as const;
    } catch (error) {
      if (!(error instanceof LinkError) || error.code !== 'usernameTaken') throw error;
      return {ok: false, problems: [{code: error.code, field: 'username'}]} as const;
    }
  }

  return (
    <FormDialog
      title={t('officers.add')}
      confirmLabel={t('common.add')}
      tone="success"
      schema={newOfficerSchema}
      defaults={{name: '', username: '', role: 'officer'}}
      onSave={add}
      onClose={onClose}>
      <TextField
        required
        autoFocus
        name="name"
        icon="account"
        label={t('officers.name')}
        autoCapitalize="words"
      />
      <TextField
        required
        name="username"
        icon="at"
        label={t('officers.username')}
        hint={t('officers.usernameHint')}
        autoCapitalize="none"
      />
      <ChoiceChips
        name="role"
        label={t('officers.role')}
        options={ROLES.map(value => ({value, label: t(`words.role.${value}`)}))}
      />
    </FormDialog>
  );
}

export function PasswordDialog({
  officer,
  oneTimePassword,
  onClose,
}: IssuedPassword & {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('officers.password.title')}
      onClose={onClose}
      cancel={{label: t('common.done'), variant: 'filled'}}>
      <Text>{t('officers.password.detail', {name: officer.name})}</Text>
      <Credential label={t('officers.username')} value={officer.username} />
      <Credential label={t('officers.password.label')} value={oneTimePassword} />
      <Text variant="detail">{t('officers.password.backUp')}</Text>
    </Dialog>
  );
}

const Credential = ({label, value}: {label: string; value: string}) => (
  <Column gap="none" role="group" aria-label={label}>
    <Text variant="detail">{label}</Text>
    <Text variant="display" selectable>
      {value}
    </Text>
  </Column>
);
