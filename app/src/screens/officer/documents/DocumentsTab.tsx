import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DOCUMENT_KINDS} from '@field/core/entities/document';
import {MAX_FILE_MB} from '@field/core/values/files';
import {
  type ClientDocument,
  type DocumentKind,
  documentsOf,
  type KeptFile,
  queueUpload,
  uploadShelf,
} from '@field/offline/uploads/uploads';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip, ChipRow} from '../../../components/Chip';
import {isSaved, useBook, useShelf, useStore} from '../../../components/context/storeHooks';
import {EmptyState} from '../../../components/EmptyState';
import {DocumentRow} from '../../../components/files/DocumentRow';
import {FileViewer} from '../../../components/files/FileViewer';
import {useDocumentRemoval} from '../../../components/files/uploadHooks';
import {usePhotoCapture} from '../../../components/files/usePhotoCapture';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {Page} from '../../../components/Page';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';

export function DocumentsTab({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const [store, uploads, remove] = [useStore(), useShelf(uploadShelf), useDocumentRemoval()];
  const documents = useBook(() => documentsOf(store, clientId), [clientId, uploads]);
  const [shown, setShown] = useState<ClientDocument>();
  const close = () => setShown(undefined);
  return (
    <Page>
      <Section title={t('documents.title')}>
        <AddDocument clientId={clientId} />
        {documents.length === 0 ? (
          <EmptyState
            icon="file-document-outline"
            title={t('documents.empty')}
            detail={t('documents.emptyDetail', {max: MAX_FILE_MB})}
          />
        ) : (
          <Card divided>
            {documents.map(item => (
              <DocumentRow
                key={item.id}
                item={item}
                title={t(`words.documentKind.${item.kind}`)}
                onPress={() => setShown(item)}
              />
            ))}
          </Card>
        )}
      </Section>
      {shown && (
        <FileViewer
          source={shown.id}
          title={t(`words.documentKind.${shown.kind}`)}
          onClose={close}
          action={
            <IconButton
              icon="delete-outline"
              tone="danger"
              label={t('documents.delete')}
              onPress={async () => (await remove(shown.id)) && close()}
            />
          }
        />
      )}
    </Page>
  );
}

function AddDocument({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const [store, capture] = [useStore(), usePhotoCapture()];
  const [kind, setKind] = useState<DocumentKind>('idScan');

  async function add(file?: KeptFile) {
    if (!file) return;
    const outcome = await store.save(newId => [queueUpload(file, {id: newId(), clientId, kind})]);
    if (!isSaved(outcome)) await capture.discard(file);
  }

  return (
    <Card>
      <Column gap="none">
        <Text variant="label">{t('documents.kind')}</Text>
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
      </Column>
      <Row gap="sm">
        <Button
          grow
          tone="success"
          icon="camera"
          label={t('files.camera')}
          onPress={() => capture.takePhoto('scan').then(add)}
        />
        <Button
          grow
          variant="outline"
          icon="paperclip"
          label={t('files.file')}
          onPress={() => capture.pickFile().then(add)}
        />
      </Row>
      {capture.cameraScreen}
    </Card>
  );
}
