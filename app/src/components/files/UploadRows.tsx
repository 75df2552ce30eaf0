import {asDocument, type Upload} from '@field/offline/uploads/uploads';
import {useTranslation} from '../../locales/useTranslation';
import {Card} from '../Card';
import {useRecord} from '../context/storeHooks';
import {useProfile} from '../context/workspace';
import {Section} from '../Section';
import {DocumentRow} from './DocumentRow';
import {usePendingUploads} from './uploadHooks';

/** A section of the files that wait to be uploaded, failed ones first. With none it draws nothing. */
export function UploadRows() {
  const {t} = useTranslation();
  const uploads = usePendingUploads().sort((a, b) => a.state.localeCompare(b.state));
  if (uploads.length === 0) return null;
  return (
    <Section title={t('files.uploads.title')}>
      <Card divided>
        {uploads.map(upload => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </Card>
    </Section>
  );
}

function UploadRow({upload}: {upload: Upload}) {
  const {t} = useTranslation();
  const client = useRecord('client', upload.clientId)?.displayName;
  const kind = t(`words.documentKind.${upload.kind}`);
  const title = client ? t('files.uploads.row', {kind, client}) : kind;
  return <DocumentRow title={title} item={asDocument(upload, useProfile().id)} />;
}
