import {StyleSheet} from 'react-native';
import {Column, Row} from '../layout';
import {Text} from '../Text';
import {colors, NARROW_TEXT_SCALE, radius, space} from '../theme';
import type {Difference} from './differences';

type Props = {
  /** From `differencesBetween`. */
  differences: readonly Difference[];
  /** Whose each side is, such as "Mine" and "Server's". */
  titles: [left: string, right: string];
};

/** Two versions of each fact, side by side. */
export function FieldComparison({differences, titles}: Props) {
  return differences.map(({field, label, left, right}) => (
    <Column key={field} gap="xs">
      <Text variant="label">{label}</Text>
      <Row gap="sm" style={styles.pair}>
        <Side title={titles[0]} text={left} />
        <Side title={titles[1]} text={right} />
      </Row>
    </Column>
  ));
}

const Side = ({title, text}: {title: string; text: string}) => (
  <Column grow gap="none" accessible style={styles.side}>
    <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
      {title}
    </Text>
    <Text variant="strong" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
      {text}
    </Text>
  </Column>
);

const styles = StyleSheet.create({
  pair: {alignItems: 'stretch'},
  side: {padding: space.sm, borderRadius: radius.control, backgroundColor: colors.page},
});
