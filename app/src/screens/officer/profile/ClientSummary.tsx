import {useState} from 'react';
import type {Client} from '@field/core/clients/client';
import {revision} from '@field/offline/store/edits';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {isSaved, useRecord, useStore} from '../../../components/context/storeHooks';
import {FileViewer} from '../../../components/files/FileViewer';
import {useDocumentUri} from '../../../components/files/useDocumentUri';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {SyncLink} from '../../../components/records/SyncBadge';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTranslation} from '../../../locales/useTranslation';
import {PaymentButton} from '../cash/PaymentButton';
import {useVerdictToast} from '../sync/useVerdictToast';
import {useClientPhoto} from './useClientPhoto';

export function ClientSummary({client}: {client: Client}) {
  const {t} = useTranslation();
  const center = useRecord('center', client.centerId)?.name ?? '';
  const group = useRecord('group', client.groupId)?.name;
  const isLargeText = useIsLargeText();
  const activate = client.status !== 'active' && <ActivateButton client={client} />;
  return (
    <Row>
      <ClientPhoto client={client} />
      <Column grow gap="xs">
        <Row gap="sm">
          <Column grow gap="none">
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              numberOfLines={2}
              maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {client.displayName}
            </Text>
            <Text variant="detail" numberOfLines={2} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {group ? t('profile.placement', {center, group}) : center}
            </Text>
          </Column>
          {!isLargeText && activate}
        </Row>
        <Row gap="sm" wrap>
          <StatusPill status={client.status} />
          <SyncLink id={client.id} />
          {isLargeText && activate}
          <PaymentButton client={client} />
        </Row>
      </Column>
    </Row>
  );
}

function ActivateButton({client}: {client: Client}) {
  const {t} = useTranslation();
  const [store, reportVerdict] = [useStore(), useVerdictToast()];
  const isClosed = client.status === 'closed';

  async function activate() {
    if (isSaved(await store.save([revision('client', client.id, {status: 'active'})]))) {
      reportVerdict({done: t(isClosed ? 'profile.status.reopened' : 'profile.status.activated')});
    }
  }

  const label = t(isClosed ? 'profile.status.reopen' : 'profile.status.activate');
  return <Button variant="outline" label={label} onPress={activate} />;
}

function ClientPhoto({client: {id, displayName, photoDocId}}: {client: Client}) {
  const {t} = useTranslation();
  const uri = useDocumentUri(photoDocId);
  const {take, cameraScreen} = useClientPhoto(id);
  const [isEnlarged, setEnlarged] = useState(false);

  function retake() {
    setEnlarged(false);
    return take();
  }

  return (
    <>
      <Touchable
        aria-label={t(photoDocId ? 'profile.photo.view' : 'profile.photo.add')}
        onPress={photoDocId ? () => setEnlarged(true) : take}>
        <Avatar name={displayName} uri={uri} size={68} />
      </Touchable>
      {isEnlarged && (
        <FileViewer
          source={photoDocId}
          title={displayName}
          onClose={() => setEnlarged(false)}
          action={<IconButton icon="camera" label={t('profile.photo.retake')} onPress={retake} />}
        />
      )}
      {cameraScreen}
    </>
  );
}
