import {ActivityIndicator, StyleSheet, View, type ViewProps} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {colors, radius, space, tones, type Tone} from './theme';
import {Touchable} from './Touchable';
import type {Action} from './useAction';

export type ButtonProps = {
  label: string;
  onPress: Action;
  variant?: 'filled' | 'outline' | 'link';
  tone?: Tone;
  icon?: IconName;
  /** For work started elsewhere; a promise returned by `onPress` shows as busy by itself. */
  busy?: boolean;
  disabled?: boolean;
  /** Takes half of a `ButtonRow`, or a whole line of it if its label needs that. */
  grow?: boolean;
  /** A fuller name for screen readers, such as "Edit home address" for "Edit". */
  spokenLabel?: string;
  style?: ViewProps['style'];
};

export function Button(props: ButtonProps) {
  const {label, variant = 'filled', tone = 'primary', icon, busy} = props;
  const {color} = tones[tone];
  const ink = variant === 'filled' ? 'inverse' : tone;
  const paint = variant === 'filled' ? {backgroundColor: color} : {borderColor: color};
  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      onPress={() => busy || props.onPress()}
      disabled={props.disabled}
      style={[styles.button, styles[variant], paint, props.grow && styles.grow, props.style]}>
      {running => (
        <>
          {(busy || running) && variant !== 'link' ? (
            <ActivityIndicator aria-hidden color={tones[ink].color} />
          ) : (
            icon && <Icon name={icon} size={20} tone={ink} />
          )}
          <Text variant="strong" tone={ink} center style={variant === 'link' && styles.linkText}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** Holds buttons that `grow`: side by side, and one above the other when their labels are too wide. */
export const ButtonRow = (props: ViewProps) => <View {...props} style={styles.row} />;

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.control},
  filled: {paddingHorizontal: space.lg, paddingVertical: space.xs},
  outline: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  link: {gap: space.xs},
  linkText: {fontWeight: '500'},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: '3%', rowGap: space.sm},
  grow: {flexGrow: 1, flexShrink: 1, minWidth: '48.4%'},
});
