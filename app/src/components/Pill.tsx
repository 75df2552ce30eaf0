import {StyleSheet, View} from 'react-native';
import type {Catalog} from '@field/core/locales/languages';
import {useTranslation} from '../locales/useTranslation';
import {Text} from './Text';
import {NARROW_TEXT_SCALE, radius, space, type Tone, tones} from './theme';

export function Pill({label, tone = 'primary'}: {label: string; tone?: Tone}) {
  return (
    <View style={[styles.pill, {backgroundColor: tones[tone].color}]}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={NARROW_TEXT_SCALE}
        tone="inverse"
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

type Status = keyof Catalog['words']['status'];

const STATUS_TONES: Record<Status, Tone> = {
  draft: 'neutral',
  pending: 'warning',
  active: 'success',
  inactive: 'neutral',
  closed: 'neutral',
  applied: 'warning',
  approved: 'primary',
  disbursed: 'success',
  rejected: 'danger',
  open: 'primary',
  submitted: 'warning',
  synced: 'success',
  queued: 'neutral',
  sending: 'primary',
  failed: 'danger',
  conflict: 'danger',
  review: 'warning',
  local: 'neutral',
  uploading: 'primary',
  uploaded: 'success',
  online: 'success',
  offline: 'neutral',
};

/** Any status of a client, account, sheet, change or upload, in its one word and color. */
export function StatusPill({status}: {status: Status}) {
  const {t} = useTranslation();
  return <Pill label={t(`words.status.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.pill},
  label: {fontWeight: '700'},
});
