import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from './theme';

type Props = ViewProps & {
  gap?: keyof typeof space | 'none';
  /** Takes the free space of the row or column that holds it. */
  grow?: boolean;
};

const gapStyle = (gap: NonNullable<Props['gap']>) => ({gap: gap === 'none' ? 0 : space[gap]});

export function Column({gap = 'md', grow, style, ...rest}: Props) {
  return <View {...rest} style={[gapStyle(gap), grow && styles.grow, style]} />;
}

type RowProps = Props & {wrap?: boolean; spread?: boolean};

export function Row({gap = 'md', wrap, spread, style, ...rest}: RowProps) {
  const rowStyle = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Column {...rest} gap={gap} style={rowStyle} />;
}

const styles = StyleSheet.create({
  grow: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
