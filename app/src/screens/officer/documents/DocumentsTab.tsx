import {useState} from 'react';
import {MAX_FILE_MB} from '@field/core/values/files';
import {type ClientDocument, documentsOf, uploadTable} from '@field/offline/uploads/uploads';
import {Card} from '../../../components/Card';
import {useBook, useLocalTable, useStore} from '../../../components/context/storeHooks';
import {useBranch} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {DocumentRow} from '../../../components/files/DocumentRow';
import {FileViewer} from '../../../components/files/FileViewer';
import {useDocumentRemoval} from '../../../components/files/uploadHooks';
import {IconButton} from '../../../components/IconButton';
import {Page} from '../../../components/Page';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {identifierName, identifiersOf} from '../profile/clientParts';
import {AddDocumentDialog} from './AddDocumentDialog';

export function DocumentsTab({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const [store, uploads, remove] = [useStore(), useLocalTable(uploadTable), useDocumentRemoval()];
  const documents = useBook(() => documentsOf(store, clientId), [clientId, uploads]);
  const [shown, setShown] = useState<ClientDocument>();
  const [isAdding, setAdding] = useState(false);
  const close = () => setShown(undefined);
  const {country} = useBranch();

  function titleOf({id, kind, name}: ClientDocument) {
    const card = identifiersOf(store.book, clientId).find(({scanDocId}) => scanDocId === id);
    const kindName = t(`words.documentKind.${kind}`);
    const ownName = card ? identifierName(card, country) : name;
    return ownName ? t('documents.named', {kind: kindName, name: ownName}) : kindName;
  }

  return (
    <Page>
      <Section
        title={t('documents.title')}
        add={{label: t('documents.add'), onPress: () => setAdding(true)}}>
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
                title={titleOf(item)}
                onPress={() => setShown(item)}
              />
            ))}
          </Card>
        )}
      </Section>
      {isAdding && <AddDocumentDialog clientId={clientId} onClose={() => setAdding(false)} />}
      {shown && (
        <FileViewer
          source={shown.id}
          title={titleOf(shown)}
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
