import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../locales/useTranslation';
import {Card} from './Card';
import {Column} from './layout';
import {colors, radius, space} from './theme';

/** Grey cards that hold the place of what is loading. */
export function Loading({cards = 3}: {cards?: number}) {
  const {t} = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: cards}, (_, index) => (
        <Card key={index}>
          <View style={[styles.bone, styles.shortBone]} />
          <View style={styles.bone} />
        </Card>
      ))}
    </Column>
  );
}

/** `share` runs from 0 to 1. */
export function ProgressBar({share, label}: {share: number; label: string}) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bone: {height: 14, borderRadius: radius.pill, backgroundColor: colors.neutralTint},
  shortBone: {width: '45%', backgroundColor: colors.divider},
  track: {
    height: space.xs,
    marginVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: {height: space.xs, backgroundColor: colors.primary},
});
