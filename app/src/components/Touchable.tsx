import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PlainButton} from '../device/plainViews';
import type {PlainButtonProps} from '../device/plainViews.types';
import {TOUCH_TARGET} from './theme';
import {useAction, type Action} from './useAction';

type Props = Omit<PlainButtonProps, 'onPress' | 'children'> & {
  onPress: Action;
  children: ReactNode | ((busy: boolean) => ReactNode);
};

/** The base of every control: thumb-sized, dimmed while pressed, and safe against a double tap. */
export function Touchable({onPress, style, children, ...rest}: Props) {
  const {run, busy} = useAction(onPress);
  return (
    <PlainButton aria-busy={busy} {...rest} onPress={run} style={[styles.target, style]}>
      {typeof children === 'function' ? children(busy) : children}
    </PlainButton>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
});
