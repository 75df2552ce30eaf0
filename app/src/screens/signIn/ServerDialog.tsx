import {z} from 'zod';
import {parseServerAddress} from '@field/offline/session/serverAddress';
import {Dialog} from '../../components/dialog/Dialog';
import {Form} from '../../components/form/Form';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useTranslation} from '../../locales/useTranslation';

const schema = z.object({address: z.string()});

type Props = {serverUrl: string; onChoose(serverUrl: string): void; onClose(): void};

export function ServerDialog({serverUrl, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {address: serverUrl});
  const save = form.submit(({address}) => {
    const parsed = parseServerAddress(address, {isDebug: __DEV__});
    if (!parsed.ok)
      return form.setError('address', {message: t(`signIn.server.${parsed.problem}`)});
    onChoose(parsed.url);
    onClose();
  });
  return (
    <Dialog
      title={t('signIn.server.change')}
      onClose={onClose}
      action={{label: t('common.save'), tone: 'success', onPress: save}}>
      <Form form={form} onSubmit={save}>
        <TextField
          name="address"
          label={t('signIn.server.label')}
          hint={t('signIn.server.hint')}
          icon="server"
          inputMode="url"
          autoCapitalize="none"
          autoFocus
        />
      </Form>
    </Dialog>
  );
}
