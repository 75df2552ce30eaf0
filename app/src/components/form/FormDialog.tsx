import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {z} from 'zod';
import {lineField} from '@field/core/records/fields';
import type {Problem} from '@field/core/problems/problem';
import {useUnloadGuard} from '../../device/unloadGuard';
import {useTranslation} from '../../locales/useTranslation';
import {confirmDiscard} from '../dialog/confirm';
import {Dialog} from '../dialog/Dialog';
import {Text} from '../Text';
import type {Tone} from '../theme';
import {Form} from './Form';
import {TextField} from './TextField';
import {useSchemaForm} from './useSchemaForm';

/** What `store.save` resolves to. */
type Saved = {ok: true} | {ok: false; problems: readonly Problem[]};

type Frame = {title: string; detail?: string; confirmLabel?: string; tone?: Tone; onClose(): void};

type Props<Typed, Clean> = Frame & {
  schema: z.ZodType<Clean, Typed>;
  defaults: Typed;
  /** The dialog closes once this has succeeded, and otherwise shows its problems. */
  onSave(values: Clean): Promise<Saved>;
  children: ReactNode;
};

export function FormDialog<Typed extends FieldValues, Clean>(props: Props<Typed, Clean>) {
  const {t} = useTranslation();
  const {title, detail, confirmLabel = t('common.save'), tone, onClose} = props;
  const form = useSchemaForm(props.schema, props.defaults);
  const {isDirty} = form.formState;
  useUnloadGuard(isDirty);
  const save = form.submit(async values => {
    const outcome = await props.onSave(values);
    if (outcome.ok) onClose();
    else form.showProblems(outcome.problems);
  });

  async function dismiss() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={dismiss}
      cancel={{onPress: onClose}}
      action={{label: confirmLabel, tone, onPress: save}}>
      {!!detail && <Text>{detail}</Text>}
      <Form form={form} onSubmit={save}>
        {props.children}
      </Form>
    </Dialog>
  );
}

const reasonSchema = z.object({reason: lineField});

export function ReasonDialog({onSave, ...frame}: Frame & {onSave(reason: string): Promise<Saved>}) {
  const {t} = useTranslation();
  return (
    <FormDialog
      {...frame}
      schema={reasonSchema}
      defaults={{reason: ''}}
      onSave={({reason}) => onSave(reason)}>
      <TextField name="reason" label={t('common.reason')} icon="text" required autoFocus />
    </FormDialog>
  );
}
