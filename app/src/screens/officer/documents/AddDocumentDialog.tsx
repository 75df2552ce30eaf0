import {useState} from 'react';
import {DOCUMENT_KINDS} from '@field/core/clients/document';
import {type DocumentKind, type KeptFile, queueUpload} from '@field/offline/uploads/uploads';
import {Button, ButtonRow} from '../../../components/Button';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {Dialog} from '../../../components/dialog/Dialog';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {RadioChips} from '../../../components/RadioChips';
import {useTranslation} from '../../../locales/useTranslation';

export function AddDocumentDialog({clientId, onClose}: {clientId: string; onClose(): void}) {
  const {t} = useTranslation();
  const [store, capture] = [useStore(), usePhotoCapture()];
  const [kind, setKind] = useState<DocumentKind>('idScan');

  async function add(file?: KeptFile) {
    if (!file) return;
    const outcome = await store.save(newId => [queueUpload(file, {id: newId(), clientId, kind})]);
    if (isSaved(outcome)) onClose();
    else await capture.discard(file);
  }

  return (
    <Dialog title={t('documents.add')} onClose={onClose}>
      <RadioChips
        label={t('documents.kind')}
        options={DOCUMENT_KINDS.map(value => ({value, label: t(`words.documentKind.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
      <ButtonRow>
        <Button
          grow
          icon="camera"
          label={t('files.camera')}
          onPress={() => capture.takePhoto('scan').then(add)}
        />
        <Button
          grow
          icon="paperclip"
          label={t('files.file')}
          onPress={() => capture.pickFile().then(add)}
        />
      </ButtonRow>
      {capture.cameraScreen}
    </Dialog>
  );
}
