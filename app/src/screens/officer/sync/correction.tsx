import type {ReactElement} from 'react';
import {z} from 'zod';
import {
  type CleanIdentifier,
  identifierForm,
  toTypedIdentifier,
} from '@field/core/clients/identifierForm';
import {type Identifier, identifierKey} from '@field/core/clients/identifier';
import type {Fields} from '@field/core/records/record';
import {type PendingChange, failureOf, queuedFieldsOf} from '@field/offline/store/pendingChange';
import {dayOf} from '@field/core/values/dates';
import type {Store} from '@field/offline/store/store';
import {confirm} from '../../../components/dialog/confirm';
import {FormDialog} from '../../../components/form/FormDialog';
import {t} from '../../../locales/i18n';
import {IdentifierFields} from '../clientForms/IdentifierFields';
import {correctionInputFor} from './correctionInput';

type Frame = {title: string; onClose(): void};

const confirmSameNumber = () =>
  confirm({
    title: t('sync.conflict.sameNumber.title'),
    detail: t('sync.conflict.sameNumber.detail'),
    confirmLabel: t('sync.conflict.sameNumber.send'),
    cancelLabel: t('common.unsaved.keep'),
    tone: 'warning',
  });

/** Draws the dialog that mends what the server refused, if that is something the officer can mend. */
export function correctionOf(
  pending: PendingChange,
  store: Store,
): ((frame: Frame) => ReactElement) | undefined {
  const failure = pending.refusal ? undefined : failureOf(pending);
  if (!failure?.change.payload) return undefined;
  const {change, result} = failure;
  const {entity, recordId} = change;
  const {book} = store;
  const {branch} = store.owner;
  const refused: Fields = {...book.get(entity, recordId), ...change.payload};
  const record = {...refused, ...queuedFieldsOf(change, pending, store.pendingChanges)};
  const resend = (fields: Fields) =>
    store.decide(pending, {kind: 'correct', fields: {[recordId]: fields}});
  const confirmLabel = t('sync.failure.resend');
  const field = result.status === 'rejected' ? result.field : undefined;

  const isCard = entity === 'identifier' && typeof record.value === 'string' && record.type;
  if (isCard && (result.code === 'duplicateIdentifier' || (field && field !== 'clientId'))) {
    const opened = {...record, id: recordId} as Identifier;
    // The other card may have been corrected since, so the same number is questioned and not barred.
    const resendCard = async (card: CleanIdentifier) => {
      const isSame =
        identifierKey({...card, label: card.label ?? undefined}) ===
        identifierKey(refused as Identifier);
      if (result.code === 'duplicateIdentifier' && isSame && !(await confirmSameNumber()))
        return {ok: false, problems: []} as const;
      return resend(card);
    };
    return frame => (
      <FormDialog
        {...{...frame, confirmLabel}}
        tone="success"
        schema={identifierForm({branch, book, opened})}
        defaults={toTypedIdentifier(opened, {branch})}
        onSave={resendCard}>
        <IdentifierFields opened={opened} canOpen={false} autoFocus />
      </FormDialog>
    );
  }

  const today = dayOf(store.now(), branch.timeZone);
  const single = field && correctionInputFor({entity, field, record, book, branch, today});
  if (!field || !single) return undefined;
  return frame => (
    <FormDialog
      {...{...frame, confirmLabel}}
      tone="success"
      schema={z.object({[field]: single.schema})}
      defaults={{[field]: single.typed}}
      onSave={values => resend({[field]: values[field] ?? null})}>
      {single.input}
    </FormDialog>
  );
}
