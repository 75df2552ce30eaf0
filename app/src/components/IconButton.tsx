import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {radius, tones, type Tone} from './theme';
import {Touchable} from './Touchable';
import type {Action} from './useAction';

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: Action;
  tone?: Tone;
  /** Draws the icon on a round ground. */
  filled?: boolean;
  disabled?: boolean;
};

export function IconButton({icon, label, tone = 'plain', filled, ...rest}: Props) {
  return (
    <Touchable {...rest} aria-label={label} style={styles.button}>
      <View style={filled && [styles.disc, {backgroundColor: tones[tone].color}]}>
        <Icon name={icon} tone={filled ? 'inverse' : tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
  disc: {padding: 6, borderRadius: radius.pill},
});
