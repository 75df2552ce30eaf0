import type {CSSProperties} from 'react';
import {StyleSheet, Text, type TextProps, View, type ViewProps} from 'react-native';
import type {PlainButtonProps} from './plainViews.types';

// react-native-web gives each element a dozen hooks for touch, focus and measuring. One that has
// only a style and a role needs none of them, and gets its base style from `page.css`.

type Resolver = {resolve(styles: unknown[]): [className: string, style?: CSSProperties]};

const {resolve} = StyleSheet as unknown as Resolver;

function styled(baseClass: string, ...styles: unknown[]) {
  const [className, style] = resolve(styles);
  return {className: `${baseClass} ${className}`, style};
}

const areAttributes = (props: object) =>
  Object.keys(props).every(name => name === 'role' || name.startsWith('aria-'));

export function Box(props: ViewProps) {
  const {style, children, accessible, ...rest} = props;
  if (!areAttributes(rest)) return <View {...props} />;
  return (
    <div {...(rest as object)} {...styled('box', style)}>
      {children}
    </div>
  );
}

export function PlainText(props: TextProps) {
  const {style, children, numberOfLines, allowFontScaling, maxFontSizeMultiplier, ...rest} = props;
  if (!areAttributes(rest)) return <Text {...props} />;
  const look =
    numberOfLines && numberOfLines > 1
      ? styled('text few-lines', style, {WebkitLineClamp: numberOfLines})
      : styled(numberOfLines ? 'text one-line' : 'text', style);
  return (
    <div
      dir="auto"
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...(rest as object)}
      {...look}>
      {children}
    </div>
  );
}

export const PlainButton = ({style, onPress, ...rest}: PlainButtonProps) => (
  <button
    type="button"
    {...rest}
    {...styled('box button', style)}
    onClick={event => {
      // React would pass it on to a control that holds this one's dialog.
      event.stopPropagation();
      onPress();
    }}
  />
);
