import {Image, StyleSheet, View} from 'react-native';
import {initialsOf} from '@field/core/values/text';
import {Icon} from './Icon';
import {Text} from './Text';
import {colors, radius} from './theme';

type Props = {name?: string; uri?: string; size?: number};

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
