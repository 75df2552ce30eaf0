import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {Outcome} from '@field/offline/store/store';
import {Button} from '../../../components/Button';
import {Form} from '../../../components/form/Form';
import type {SchemaForm} from '../../../components/form/useSchemaForm';
import {type SaveEdit, useSaveEdit} from '../../../components/records/useSaveEdit';
import {Screen} from '../../../components/Screen';
import {toast} from '../../../components/toast/toast';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useTranslation} from '../../../locales/useTranslation';

type Props<Typed extends FieldValues, Clean> = {
  title: string;
  form: SchemaForm<Typed, Clean>;
  onSave(values: Clean, save: SaveEdit): Promise<Outcome>;
  onSaved?(recordIds: string[]): unknown;
  children: ReactNode;
};

/** A screen that edits one record. It asks before unsaved edits are left, and goes back once saved. */
export function EditFrame<Typed extends FieldValues, Clean>(props: Props<Typed, Clean>) {
  const {title, form, onSave, children} = props;
  const {t} = useTranslation();
  const {save, dialog} = useSaveEdit();
  const leave = useLeaveGuard(form.formState.isDirty);
  const submit = form.submit(async values => {
    const outcome = await onSave(values, save);
    if (!outcome.ok) return form.showProblems(outcome.problems);
    toast.success(t('common.saved'));
    props.onSaved?.(outcome.recordIds);
    leave();
  });
  return (
    <Screen
      title={title}
      footer={<Button tone="success" label={t('common.save')} onPress={submit} />}>
      <Form form={form} onSubmit={submit}>
        {children}
      </Form>
      {dialog}
    </Screen>
  );
}
