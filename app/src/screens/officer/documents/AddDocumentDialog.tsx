import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DOCUMENT_KINDS} from '@field/core/entities/document';
import {type DocumentKind, type KeptFile, queueUpload} from '@field/offline/uploads/uploads';
import {Button} from '../../../components/Button';
import {Chip, ChipRow} from '../../../components/Chip';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {Dialog} from '../../../components/dialog/Dialog';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {Row} from '../../../components/layout';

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
    <Dialog
      title={t('documents.add')}
      onClose={onClose}
      actions={<Button grow variant="outline" label={t('common.cancel')} onPress={onClose} />}>
      <ChipRow role="radiogroup" aria-label={t('documents.kind')}>
        {DOCUMENT_KINDS.map(each => (
          <Chip
            key={each}
            role="radio"
            aria-checked={each === kind}
            selected={each === kind}
            label={t(`words.documentKind.${each}`)}
            onPress={() => setKind(each)}
          />
        ))}
      </ChipRow>
      <Row gap="sm">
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
      </Row>
      {capture.cameraScreen}
    </Dialog>
  );
}
