import type {ComponentProps} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {colors, space} from './theme';
import {Touchable} from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

export function Chip({label, selected, icon, trailingIcon, ...rest}: Props) {
  const tone = selected ? 'inverse' : 'plain';
  return (
    <Touchable aria-label={label} {...rest} style={styles.target}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
      </Row>
    </Touchable>
  );
}

/** Chips side by side, wrapping onto more lines. */
export const ChipRow = (props: ViewProps) => <View {...props} style={styles.row} />;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  target: {maxWidth: '100%', paddingVertical: space.xs},
  chip: {
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
