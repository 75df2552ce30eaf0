import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';

const PART_WIDTH = 124;

/** A button beside what it will do. With large text, the words go under it. */
export function ChoiceButton({outcome, ...button}: ButtonProps & {outcome: string}) {
  const width = PART_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap>
      <Button variant="outline" {...button} style={[styles.button, {minWidth: width}]} />
      <Column style={[styles.outcome, {flexBasis: width}]}>
        <Text variant="detail">{outcome}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
  outcome: {flexGrow: 100, flexShrink: 1},
});
