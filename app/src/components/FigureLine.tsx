import {StyleSheet} from 'react-native';
import {Row} from './layout';
import {Text} from './Text';
import {space, type Tone} from './theme';

type Props = {label: string; value: string; tone?: Tone; isTotal?: boolean};

/** A line of a bill: its name on the left and its figure on the right. */
export function FigureLine({label, value, tone, isTotal}: Props) {
  return (
    <Row wrap gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant={isTotal ? 'strong' : 'body'} tone={isTotal ? 'plain' : 'neutral'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body'} tone={tone} style={styles.figure}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // In large text the figure drops to a line of its own, and is never broken between digits.
  figure: {marginLeft: 'auto', paddingLeft: space.md, textAlign: 'right'},
});
