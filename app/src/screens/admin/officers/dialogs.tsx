import {ROLES} from '@field/core/branch/branch';
import {
  newOfficerSchema,
  officerEditSchema,
  type OfficerSummary,
  type IssuedPassword,
} from '@field/core/protocol/signIn';
import {savedOnline} from '../../../components/api/savedOnline';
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

  return (
    <FormDialog
      title={t('officers.add')}
      confirmLabel={t('common.add')}
      tone="success"
      schema={newOfficerSchema}
      defaults={{name: '', username: '', role: 'officer'}}
      onSave={officer =>
        savedOnline(post<IssuedPassword>('', officer).then(onAdded), {usernameTaken: 'username'})
      }
      onClose={onClose}>
      <NameField />
      <TextField
        required
        name="username"
        icon="at"
        label={t('officers.username')}
        hint={t('officers.usernameHint')}
        autoCapitalize="none"
      />
      <RoleChips />
    </FormDialog>
  );
}

export function EditOfficerDialog({id, name, role, onClose}: OfficerSummary & {onClose(): void}) {
  const {t} = useTranslation();
  const {post} = useOfficers();
  return (
    <FormDialog
      title={t('officers.edit')}
      schema={officerEditSchema}
      defaults={{name, role}}
      onSave={edit => savedOnline(post(`/${id}`, edit), {lastAdministrator: 'role'})}
      onClose={onClose}>
      <NameField />
      <RoleChips hint={t('officers.roleHint')} />
    </FormDialog>
  );
}

function NameField() {
  const {t} = useTranslation();
  return (
    <TextField
      required
      autoFocus
      name="name"
      icon="account"
      label={t('officers.name')}
      autoCapitalize="words"
    />
  );
}

function RoleChips({hint}: {hint?: string}) {
  const {t} = useTranslation();
  const options = ROLES.map(value => ({value, label: t(`words.role.${value}`)}));
  return <ChoiceChips name="role" label={t('officers.role')} {...{options, hint}} />;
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
      dismissable={false}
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
