import {useState} from 'react';
import {z} from 'zod';
import {DOCUMENT_KINDS} from '@field/core/clients/document';
import {labelField} from '@field/core/records/fields';
import type {PhotoShape} from '@field/core/values/photoBudgets';
import {blankOr} from '@field/core/values/typed';
import {type DocumentKind, type KeptFile, queueUpload} from '@field/offline/uploads/uploads';
import {Button, ButtonRow} from '../../../components/Button';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {Dialog} from '../../../components/dialog/Dialog';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {Form} from '../../../components/form/Form';
import {TextField} from '../../../components/form/TextField';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {RadioChips} from '../../../components/RadioChips';
import {useTranslation} from '../../../locales/useTranslation';

const schema = z.object({name: blankOr(labelField)});

/** A photo added here may show a house or a shop, so it is not cut square. */
const SHAPES: Record<DocumentKind, PhotoShape> = {
  photo: 'card',
  idScan: 'card',
  agreement: 'page',
  other: 'page',
};

export function AddDocumentDialog({clientId, onClose}: {clientId: string; onClose(): void}) {
  const {t} = useTranslation();
  const [store, capture] = [useStore(), usePhotoCapture()];
  const [kind, setKind] = useState<DocumentKind>('idScan');
  const form = useSchemaForm(schema, {name: ''});

  const addFrom = (source: () => Promise<KeptFile | undefined>) =>
    form.submit(async ({name}) => {
      const file = await source();
      if (!file) return;
      const outcome = await store.save(newId => [
        queueUpload(file, {id: newId(), clientId, kind, name, at: store.now()}),
      ]);
      if (isSaved(outcome)) onClose();
      else await capture.discard(file);
    });

  return (
    <Dialog title={t('documents.add')} onClose={onClose}>
      <RadioChips
        label={t('documents.kind')}
        options={DOCUMENT_KINDS.map(value => ({value, label: t(`words.documentKind.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
      <Form form={form}>
        <TextField
          name="name"
          icon="tag-outline"
          label={t('documents.name')}
          placeholder={t('documents.nameExample')}
        />
      </Form>
      <ButtonRow>
        <Button
          grow
          icon="camera"
          label={t('files.camera')}
          onPress={addFrom(() => capture.takePhoto(SHAPES[kind]))}
        />
        <Button
          grow
          icon="paperclip"
          label={t('files.file')}
          onPress={addFrom(() => capture.pickFile(SHAPES[kind]))}
        />
      </ButtonRow>
      {capture.cameraScreen}
    </Dialog>
  );
}
