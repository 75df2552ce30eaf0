import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from './theme';

type Props = {parts: readonly {amount: number; color: string}[]; whole: number};

/** Amounts as parts of a whole. It is decoration: the text beside it has the figures. */
export const ShareBar = ({parts, whole}: Props) => (
  <View aria-hidden style={styles.bar}>
    {whole > 0 &&
      parts.map(({amount, color}) => (
        <View key={color} style={{width: `${(100 * amount) / whole}%`, backgroundColor: color}} />
      ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
});
