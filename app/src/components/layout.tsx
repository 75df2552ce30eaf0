import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from './theme';

type Props = ViewProps & {
  gap?: keyof typeof gaps;
  /** Takes the free space of the row or column that holds it. */
  grow?: boolean;
};

export function Column({gap = 'md', grow, style, ...rest}: Props) {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

type RowProps = Props & {wrap?: boolean; spread?: boolean};

export function Row({wrap, spread, style, ...rest}: RowProps) {
  // Called rather than drawn, which spares a component in each of a screen's many rows.
  return Column({
    ...rest,
    style: [styles.row, wrap && styles.wrap, spread && styles.spread, style],
  });
}

const gaps = StyleSheet.create({
  none: {gap: 0},
  xs: {gap: space.xs},
  sm: {gap: space.sm},
  md: {gap: space.md},
  lg: {gap: space.lg},
  xl: {gap: space.xl},
  xxl: {gap: space.xxl},
});

const styles = StyleSheet.create({
  grow: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
