import type {CSSProperties} from 'react';
import {StyleSheet, Text, type TextProps, View, type ViewProps} from 'react-native';

// react-native-web gives each element a dozen hooks for touch, focus and measuring. One that has
// only a style needs none of them, and gets its base style from `page.css`.

type Resolver = {resolve(styles: unknown[]): [className: string, style?: CSSProperties]};

const {resolve} = StyleSheet as unknown as Resolver;

const isEmpty = (props: object) => Object.keys(props).length === 0;

export function Box(props: ViewProps) {
  const {style, children, ...rest} = props;
  if (!isEmpty(rest)) return <View {...props} />;
  const [className, inline] = resolve([style]);
  return (
    <div className={`box ${className}`} style={inline}>
      {children}
    </div>
  );
}

export function PlainText(props: TextProps) {
  const {
    style,
    children,
    numberOfLines = 0,
    allowFontScaling,
    maxFontSizeMultiplier,
    ...rest
  } = props;
  if (!isEmpty(rest) || numberOfLines > 1) return <Text {...props} />;
  const [className, inline] = resolve([style]);
  return (
    <div
      dir="auto"
      className={`text ${numberOfLines ? 'one-line' : ''} ${className}`}
      style={inline}>
      {children}
    </div>
  );
}
