import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '../locales/useTranslation';
import {IconButton} from './IconButton';
import {Row} from './layout';
import {Text} from './Text';
import {colors, NARROW_TEXT_SCALE, space, TOUCH_TARGET} from './theme';

export type HeaderProps = {
  title: string;
  /** Replaces the back arrow. */
  leading?: ReactNode;
  /** Up to two of `IconButton` and `OverflowMenu`. */
  actions?: ReactNode;
};

export function Header({title, leading, actions}: HeaderProps) {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <Row gap="none" style={styles.bar}>
        <Row style={styles.yielding}>{leading ?? <BackButton />}</Row>
        <Text
          variant="heading"
          role="heading"
          center
          numberOfLines={2}
          maxFontSizeMultiplier={NARROW_TEXT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        <Row gap="none" style={[actions ? styles.side : styles.yielding, styles.end]}>
          {actions}
        </Row>
      </Row>
    </View>
  );
}

function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label={t('common.goBack')} onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  header: {borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card},
  bar: {minHeight: 56, paddingHorizontal: space.xs},
  title: {flexGrow: 1},
  // Keeps a short title centered, and gives its spare room to a long one.
  yielding: {width: 2 * TOUCH_TARGET, minWidth: TOUCH_TARGET, flexShrink: 1000},
  side: {minWidth: 2 * TOUCH_TARGET},
  end: {justifyContent: 'flex-end'},
});
