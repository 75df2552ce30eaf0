import {StyleSheet, View} from 'react-native';
import {Row} from './layout';
import {Text} from './Text';
import {NARROW_TEXT_SCALE, radius} from './theme';

/** Names one color of a chart. */
export const Swatch = ({color, label}: {color: string; label: string}) => (
  <Row gap="sm">
    <View style={[styles.dot, {backgroundColor: color}]} />
    <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({dot: {width: 10, height: 10, borderRadius: radius.pill}});
