import {StyleSheet, View} from 'react-native';
import {type StepName, STEPS} from '@field/offline/onboarding/drafts';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {colors, NARROW_TEXT_SCALE, radius, space} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';

export const stepCount = (step: StepName) => ({
  number: STEPS.indexOf(step) + 1,
  total: STEPS.length,
});

export function StepBar({step}: {step: StepName}) {
  const {t} = useTranslation();
  const {number, total} = stepCount(step);
  return (
    <Row
      accessible
      gap="sm"
      role="progressbar"
      aria-label={t('onboarding.progress', {number, total, name: t(`onboarding.step.${step}`)})}
      aria-valuemin={1}
      aria-valuemax={total}
      aria-valuenow={number}
      style={styles.bar}>
      {STEPS.map((each, index) => (
        <Column key={each} grow gap="xs">
          <View style={[styles.segment, index < number && styles.reached]} />
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={NARROW_TEXT_SCALE}
            style={index < number && styles.reachedName}>
            {t(`onboarding.step.${each}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {marginVertical: -space.xs},
  segment: {height: space.xs, borderRadius: radius.pill, backgroundColor: colors.divider},
  reached: {backgroundColor: colors.primary},
  reachedName: {color: colors.primary, fontWeight: '700'},
});
