import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {colors, fontSize, tones, type Tone} from './theme';

type Props = TextProps & {variant?: keyof typeof variants; tone?: Tone; center?: boolean};

export function Text({variant = 'body', tone, center, style, ...rest}: Props) {
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        variants[variant],
        tone && inks[tone],
        center && styles.center,
        !!rest.numberOfLines && styles.clamped,
        style,
      ]}
    />
  );
}

// Devanagari's vowel signs need a line of 4/3 of the size.
const variants = StyleSheet.create({
  display: {fontSize: fontSize.display, lineHeight: 32, fontWeight: '700'},
  title: {fontSize: fontSize.title, lineHeight: 27, fontWeight: '700'},
  heading: {fontSize: fontSize.heading, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: fontSize.body, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: fontSize.body, lineHeight: 22},
  label: {fontSize: fontSize.detail, lineHeight: 20, fontWeight: '500'},
  detail: {fontSize: fontSize.detail, lineHeight: 20, color: colors.secondaryText},
  caption: {fontSize: fontSize.caption, lineHeight: 16, color: colors.secondaryText},
});

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, {color}]) => [tone, {color}])),
);

const styles = StyleSheet.create({
  // A right-to-left name stays in its column.
  base: {color: colors.text, textAlign: 'left', flexShrink: 1},
  center: {textAlign: 'center'},
  // Such a text is cut at its box, above which a vowel sign may rise.
  clamped: {paddingTop: 3, marginTop: -3},
});
