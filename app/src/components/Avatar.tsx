import {Image, StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {colors, radius} from './theme';

type Props = {name?: string; uri?: string; size?: number};

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => Array.from(word).slice(0, 1));
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** A photo, or else initials, or else a figure. The name beside it is what screen readers get. */
export function Avatar({name = '', uri, size = 52}: Props) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, {width: size, height: size}]}>
      {initials ? (
        <Text
          variant="strong"
          tone="primary"
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.6} tone="primary" />
      )}
      {!!uri && <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
});
