import {useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {z} from 'zod';
import {
  BLANK_IDENTIFIER,
  type CleanIdentifier,
  identifierForm,
  toTypedIdentifier,
} from '@field/core/clients/identifierForm';
import {IDENTIFIER_TYPES} from '@field/core/values/identifiers';
import {creation, revision} from '@field/offline/store/edits';
import {type KeptFile, queueUpload, uploadTable} from '@field/offline/uploads/uploads';
import {Card} from '../../../components/Card';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useBranch, useWorkspace} from '../../../components/context/workspace';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import type {SaveEdit} from '../../../components/records/useSaveEdit';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {IdentifierFields} from '../clientForms/IdentifierFields';
import {ScanField, TakenScan} from '../clientForms/ScanField';
import {identifiersOf} from './clientParts';
import {EditFrame} from './EditFrame';
import {useOpened} from './useOpened';

/** `scanDocId` is the scan that it already has, and `scan` a new one. */
const scanForm = z.object({scanDocId: z.string().nullable(), scan: z.custom<KeptFile | null>()});

type Clean = z.output<typeof scanForm> & {card: CleanIdentifier};

export function EditIdentifierScreen({route}: ScreenProps<'EditIdentifier'>) {
  const {t} = useTranslation();
  const {clientId, identifierId} = route.params;
  const [store, branch] = [useStore(), useBranch()];
  const book = useBook(present => present, []);
  const opened = useOpened('identifier', identifierId);
  // With its id from the start, a new one is not taken for its own duplicate once it is saved.
  const [own] = useState(() => opened ?? {...BLANK_IDENTIFIER, id: store.newIds()()});
  const held = identifiersOf(book, clientId).map(({type}) => type);
  const form = useSchemaForm(scanForm.extend({card: identifierForm({branch, book, opened: own})}), {
    card: opened
      ? toTypedIdentifier(opened, {branch})
      : {...BLANK_IDENTIFIER, type: IDENTIFIER_TYPES.find(type => !held.includes(type)) ?? 'other'},
    scanDocId: opened?.scanDocId ?? null,
    scan: null,
  });

  // A photo of a card must not stay on the phone after its form was discarded.
  const {folder} = useWorkspace();
  const {getValues} = form;
  useEffect(
    () => () => {
      const name = getValues('scan')?.name;
      const isQueued = store.localTables.all(uploadTable).some(({file}) => file.name === name);
      if (name && !isQueued) void folder.remove(name);
    },
    [folder, getValues, store],
  );

  function saveCard({card, scan, scanDocId}: Clean, save: SaveEdit) {
    const id = store.newIds()();
    const fields = {...card, scanDocId: scan ? id : scanDocId};
    return save(
      opened
        ? revision('identifier', own.id, fields, {opened})
        : creation('identifier', own.id, {...fields, clientId}),
      ...(scan ? [queueUpload(scan, {id, clientId, kind: 'idScan', at: store.now()})] : []),
    );
  }

  return (
    <EditFrame
      title={t(opened ? 'profile.identifiers.edit' : 'profile.identifiers.add')}
      form={form}
      onSave={saveCard}>
      <Card>
        <IdentifierFields path="card" opened={own} autoFocus={!opened} />
        <Scan />
      </Card>
    </EditFrame>
  );
}

/** Taking a scan off an identifier leaves it among the client's documents. */
function Scan() {
  const {field} = useController({name: 'scanDocId'});
  if (!field.value) return <ScanField name="scan" />;
  return <TakenScan source={field.value} onRemove={() => field.onChange(null)} />;
}
