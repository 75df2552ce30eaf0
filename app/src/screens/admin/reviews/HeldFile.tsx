import {useState} from 'react';
import type {Document} from '@field/core/clients/document';
import {FileViewer} from '../../../components/files/FileViewer';
import {LocalImage} from '../../../components/files/LocalImage';
import {fieldText} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';

/** A held upload's picture, which opens it. */
export function HeldFile({file: {id, kind, mime, sizeBytes}}: {file: Document}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t(`words.documentKind.${kind}`);
  return (
    <>
      <ListRow
        title={title}
        detail={fieldText('document', 'sizeBytes', sizeBytes, useWording())}
        leading={<LocalImage source={id} mime={mime} size={96} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FileViewer source={id} title={title} onClose={() => setOpen(false)} />}
    </>
  );
}
