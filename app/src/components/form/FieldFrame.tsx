import {type ReactNode, type RefObject, useContext, useEffect, useRef} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';
import {useTranslation} from '../../locales/useTranslation';
import {Reveal} from '../Page';
import {Text} from '../Text';
import {colors, radius, space, TOUCH_TARGET} from '../theme';
import {FormKeyboard} from './Form';

export type FieldProps = {
  /** The value's path in the form, such as `identifiers.0.value`. */
  name: string;
  label: string;
  /** Only marks the label; the schema decides. */
  required?: boolean;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Shown under the field at all times, such as a link or suggestions. */
  below?: ReactNode;
};

type Props = FieldProps & {
  error?: string;
  input?: RefObject<TextInput | null>;
  children: ReactNode;
};

/** The label above a control and its error below. It also gives the control a place in the focus order. */
export function FieldFrame({name, label, required, hint, below, error, input, children}: Props) {
  const {t} = useTranslation();
  const frame = useRef<View>(null);
  const focusOrder = useContext(FormKeyboard)?.focusOrder;
  const reveal = useContext(Reveal);

  useEffect(() => {
    const view = frame.current;
    if (!view) return undefined;
    const focus = () => {
      input?.current?.focus();
      reveal(view);
    };
    return focusOrder?.add({name, view, takesTyping: input !== undefined, focus});
  }, [focusOrder, name, input, reveal]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Text variant="label" aria-hidden>
        {required ? t('common.requiredLabel', {label}) : label}
      </Text>
      {children}
      {error ? (
        <Text variant="detail" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="detail">{hint}</Text>
      )}
      {below}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
});

const styles = StyleSheet.create({frame: {gap: space.xs}});
