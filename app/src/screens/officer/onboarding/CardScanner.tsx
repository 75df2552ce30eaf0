import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {readCardCode, type ScannedCard} from '@field/core/clients/cardCode';
import {Button} from '../../../components/Button';
import {useBranch, useToday} from '../../../components/context/workspace';
import {FullScreen} from '../../../components/files/FullScreen';
import {useCameraPermission, Viewfinder} from '../../../components/files/Viewfinder';
import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {colors, space} from '../../../components/theme';
import {readCodeFromPicture} from '../../../device/codeReader';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {onCard(card: ScannedCard): unknown; onClose(): void};

/** Looks for a card's code until it has found a usable one. */
export function CardScanner({onCard, onClose}: Props) {
  const {t} = useTranslation();
  const [{country}, today] = [useBranch(), useToday()];
  const permission = useCameraPermission();
  const [trouble, setTrouble] = useState<'noCode' | 'unusable'>();
  // The camera reports a code for as long as it is in view.
  const seen = useRef({code: '', isDone: false});

  function read(code: string) {
    if (seen.current.isDone) return;
    const card = code === seen.current.code ? undefined : readCardCode(code, country, today);
    seen.current = {code, isDone: !!card};
    if (card) onCard(card);
    else setTrouble('unusable');
  }

  async function readPicture() {
    const reading = await readCodeFromPicture?.();
    if (reading?.kind === 'read') read(reading.code);
    if (reading?.kind === 'noCode') setTrouble('noCode');
  }

  return (
    <FullScreen title={t('cardScan.start')} onClose={onClose}>
      <Viewfinder permission={permission} onCode={read} withoutCamera={t('cardScan.noCamera')} />
      <Column gap="sm" style={styles.footer}>
        <Text aria-live="polite" tone={trouble && 'danger'}>
          {t(`cardScan.${trouble ?? 'aim'}`)}
        </Text>
        {readCodeFromPicture && (
          <Button
            variant="outline"
            icon="image"
            label={t('cardScan.picture')}
            onPress={readPicture}
          />
        )}
      </Column>
    </FullScreen>
  );
}

const styles = StyleSheet.create({footer: {padding: space.lg, backgroundColor: colors.card}});
