import type {ClientDocument} from '@field/offline/uploads/uploads';
import {refusalText} from '../../locales/errorText';
import {useTranslation} from '../../locales/useTranslation';
import {Button} from '../Button';
import {useWorkspace} from '../context/workspace';
import {Column, Row} from '../layout';
import {StatusPill} from '../Pill';
import {ProgressBar} from '../progress';
import {fieldText, recordName} from '../records/fieldText';
import {useWording} from '../records/useWording';
import {ListRow} from '../rows';
import {Text} from '../Text';
import type {Action} from '../useAction';
import {LocalImage} from './LocalImage';
import {useDocumentRemoval, useUploadProgress} from './uploadHooks';

const KB = 1024;
const MB = KB * KB;

type Props = {item: ClientDocument; title: string; onPress?: Action};

/** A document with its upload state, and the ways out when its upload has failed. */
export function DocumentRow({item, title, onPress}: Props) {
  const {id, mime, sizeBytes, at, officerId, upload} = item;
  const {t} = useTranslation();
  const {book, formats} = useWording();
  const {uploader} = useWorkspace();
  const remove = useDocumentRemoval();
  const progress = useUploadProgress(id);
  const resting =
    upload?.state === 'local' || upload?.state === 'failed' ? upload.state : 'uploaded';
  const size =
    sizeBytes < MB
      ? t('files.size.kb', {size: formats.number(Math.ceil(sizeBytes / KB))})
      : t('files.size.mb', {size: formats.number(Math.round((sizeBytes / MB) * 10) / 10)});
  const refusal = upload?.refusal;
  const isLost = refusal?.code === 'fileLost';
  return (
    <Column gap="none">
      <ListRow
        title={title}
        detail={at ? fieldText('document', 'at', at, {book, formats}) : undefined}
        leading={<LocalImage source={id} mime={mime} size={44} />}
        trailing={<StatusPill status={progress === undefined ? resting : 'uploading'} />}
        onPress={onPress}>
        <Text variant="detail">
          {officerId
            ? t('files.addedBy', {officer: recordName('officer', officerId, book), size})
            : size}
        </Text>
        {progress !== undefined && (
          <ProgressBar share={progress} label={t('files.uploads.progress')} />
        )}
      </ListRow>
      {resting === 'failed' && (
        <>
          <Text variant="detail" tone="danger">
            {refusal ? refusalText(refusal) : t('files.uploads.gaveUp')}
          </Text>
          <Row gap="lg">
            {!isLost && (
              <Button
                variant="link"
                label={t('common.retry')}
                spokenLabel={t('files.uploads.retry', {name: title})}
                onPress={() => uploader.retry(id)}
              />
            )}
            <Button
              variant="link"
              tone="danger"
              label={t('common.discard')}
              spokenLabel={t('files.uploads.discard', {name: title})}
              onPress={() => remove(id)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
