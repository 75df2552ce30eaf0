import {type ReactNode, useContext, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {noteActivity} from '../lock/screenLock';
import {colors, fontSize, space, TOUCH_TARGET} from '../theme';
import {boxStyles, FieldFrame, type FieldProps} from './FieldFrame';
import {FormKeyboard} from './Form';

export type TextFieldProps = FieldProps &
  Pick<
    TextInputProps,
    | 'placeholder'
    | 'inputMode'
    | 'autoCapitalize'
    | 'autoFocus'
    | 'multiline'
    | 'enterKeyHint'
    | 'selectTextOnFocus'
    | 'secureTextEntry'
  > & {
    icon?: IconName;
    /** Rewrites the text as it is typed, such as to group digits. */
    mask?: (text: string) => string;
    /** Inside the box, at its end. */
    trailing?: ReactNode;
    onFocusChange?: (isFocused: boolean) => void;
  };

export function TextField(props: TextFieldProps) {
  const {name, label, required, hint, below, icon, mask, trailing, onFocusChange, ...rest} = props;
  const {field, fieldState} = useController({name});
  const keyboard = useContext(FormKeyboard);
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const error = fieldState.error?.message;

  function changeFocus(focused: boolean) {
    setFocused(focused);
    onFocusChange?.(focused);
    if (!focused) field.onBlur();
  }

  async function goOn() {
    if (!keyboard || (await keyboard.focusOrder.focusAfter(name))) return;
    input.current?.blur();
    keyboard.submit();
  }

  return (
    <FieldFrame {...{name, label, required, hint, below, error, input}}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {icon && <Icon name={icon} size={20} tone="primary" />}
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={!!error}
          value={String(field.value ?? '')}
          // A phone's keyboard is outside the app's views, which so see no touch.
          onChange={noteActivity}
          onChangeText={text => field.onChange(mask ? mask(text) : text)}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          onSubmitEditing={rest.multiline ? undefined : goOn}
          // The keyboard stays up between fields. Browsers know only the older of these two props.
          submitBehavior={rest.multiline ? 'newline' : 'submit'}
          blurOnSubmit={false}
          enterKeyHint={rest.multiline ? undefined : 'next'}
          autoComplete="off"
          autoCorrect={false}
          placeholderTextColor={colors.secondaryText}
          {...rest}
          style={[styles.input, rest.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.md,
    fontSize: fontSize.body,
    color: colors.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 2 * TOUCH_TARGET, paddingVertical: space.md, verticalAlign: 'top'},
});
