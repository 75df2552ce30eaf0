import type {ReactNode, Ref} from 'react';
import {Pressable, StyleSheet, type View, type ViewProps} from 'react-native';
import {TOUCH_TARGET} from './theme';
import {useAction, type Action} from './useAction';

type Props = Omit<ViewProps, 'children'> & {
  ref?: Ref<View>;
  onPress: Action;
  disabled?: boolean;
  children: ReactNode | ((busy: boolean) => ReactNode);
};

/** The base of every control: thumb-sized, dimmed while pressed, and safe against a double tap. */
export function Touchable({onPress, style, children, ...rest}: Props) {
  const {run, busy} = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      onPress={run}
      style={({pressed}) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}>
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  dimmed: {opacity: 0.6},
});
