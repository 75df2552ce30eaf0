import {type ReactNode, useState} from 'react';
import {ActivityIndicator, Image, ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from '../../locales/useTranslation';
import {useWorkspace} from '../context/workspace';
import {EmptyState} from '../EmptyState';
import {IconButton} from '../IconButton';
import {colors} from '../theme';
import {toast} from '../toast/toast';
import {FullScreen} from './FullScreen';
import {type FileSource, useLocalFile} from './useDocumentUri';

const ZOOM = 2.5;

type Props = {source: FileSource; title: string; onClose: () => void; action?: ReactNode};

/** Shows a photo or offers a PDF, over the whole screen. Render it only while it is open. */
export function FileViewer({source, title, onClose, action}: Props) {
  const {t} = useTranslation();
  const {folder} = useWorkspace();
  const {name, uri, isPdf, isLoading, retry} = useLocalFile(source);
  const [isZoomed, setZoomed] = useState(false);

  async function openPdf(file: string) {
    if ((await folder.openPdf(file)) !== 'opened') toast.error(t('files.viewer.noViewer'));
  }

  function content() {
    if (isLoading) return <ActivityIndicator size="large" aria-label={t('common.loading')} />;
    if (!uri || !name) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('files.viewer.notHere')}
          detail={t('files.viewer.connect')}
          action={{label: t('common.retry'), onPress: retry}}
        />
      );
    }
    if (!isPdf) return <Photo uri={uri} label={title} zoom={isZoomed ? ZOOM : 1} />;
    const open = {label: t('files.viewer.openPdf'), onPress: () => openPdf(name)};
    return <EmptyState icon="file-pdf-box" title={t('files.viewer.pdf')} action={open} />;
  }

  const zoom = !!uri && !isPdf && (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(isZoomed ? 'files.viewer.zoomOut' : 'files.viewer.zoomIn')}
      onPress={() => setZoomed(!isZoomed)}
    />
  );
  return (
    <FullScreen
      title={title}
      onClose={onClose}
      actions={
        <>
          {zoom}
          {action}
        </>
      }>
      <View style={styles.body}>{content()}</View>
    </FullScreen>
  );
}

function Photo({uri, label, zoom}: {uri: string; label: string; zoom: number}) {
  const [frame, setFrame] = useState({width: 0, height: 0});
  const size = {width: frame.width * zoom, height: frame.height * zoom};
  return (
    <ScrollView style={styles.dark} onLayout={event => setFrame(event.nativeEvent.layout)}>
      <ScrollView horizontal>
        <Image accessible aria-label={label} source={{uri}} resizeMode="contain" style={size} />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, justifyContent: 'center'},
  dark: {flex: 1, backgroundColor: colors.signIn},
});
