import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {cardShadow, colors, radius, space} from './theme';

type Props = ViewProps & {
  /** For rows, which bring their own padding: draws a line between each child and the next. */
  divided?: boolean;
  /** For rows with no lines between them. */
  dense?: boolean;
};

export function Card({divided, dense, style, children, ...rest}: Props) {
  return (
    <View {...rest} style={[styles.card, (divided || dense) && styles.rows, style]}>
      {divided ? withDividers(children) : children}
    </View>
  );
}

export const Divider = () => <View style={styles.divider} />;

function withDividers(children: ReactNode) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  rows: {gap: 0, paddingVertical: space.xs},
  divider: {height: 1, backgroundColor: colors.divider},
});
