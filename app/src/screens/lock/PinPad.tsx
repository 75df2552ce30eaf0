import {type ReactNode, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PIN_LENGTH} from '@field/offline/vault/pinLock';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colors, NARROW_TEXT_SCALE, radius, space} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {onHardwareKey} from '../../device/hardwareKeys';
import {useTranslation} from '../../locales/useTranslation';
import {Explanation, SignInFrame, Warning} from '../signIn/signInParts';

const DIGITS = [...'1234567890'];
const DELETE = 'Backspace';
const KEY = {width: 88, height: 60};

type Props = {
  title: string;
  detail: string;
  /** Takes the place of `detail`. */
  warning?: string;
  disabled?: boolean;
  /** It may reject when the phone cannot store something. */
  onEntered(pin: string): unknown;
  /** Links under the keys. */
  children?: ReactNode;
};

/** The app's own keys, so that no keyboard learns the PIN and no browser offers to save it. */
export function PinPad({title, detail, disabled, onEntered, children, ...props}: Props) {
  const {t} = useTranslation();
  const typed = useRef('');
  const [count, setCount] = useState(0);
  const [hasFailed, setFailed] = useState(false);
  // Gone during the check, so that a screen reader says the same warning again.
  const warning = count < PIN_LENGTH && (hasFailed ? t('lock.storage') : props.warning);

  function type(digits: string) {
    typed.current = digits;
    setCount(digits.length);
  }

  async function press(key: string) {
    if (disabled || typed.current.length === PIN_LENGTH) return;
    if (key === DELETE) type(typed.current.slice(0, -1));
    if (DIGITS.includes(key)) type(typed.current + key);
    if (typed.current.length < PIN_LENGTH) return;
    try {
      setFailed(false);
      await onEntered(typed.current);
    } catch {
      setFailed(true);
    }
    type('');
  }

  useEffect(() => onHardwareKey(press));

  return (
    <SignInFrame isDense title={title}>
      <View style={styles.message}>
        {warning ? <Warning text={warning} /> : <Explanation text={detail} />}
      </View>
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('lock.entered', {count, length: PIN_LENGTH})}
        style={styles.dots}>
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View key={index} style={[styles.dot, index < count && styles.filled]} />
        ))}
      </View>
      <View style={styles.keys}>
        {DIGITS.map(digit => (
          <Touchable
            key={digit}
            aria-label={digit}
            disabled={disabled}
            onPress={() => void press(digit)}
            style={[styles.key, styles.digit]}>
            <Text variant="display" tone="inverse" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('lock.deleteDigit')}
          disabled={disabled}
          onPress={() => void press(DELETE)}
          style={styles.key}>
          <Icon name="backspace-outline" size={28} tone="inverse" />
        </Touchable>
      </View>
      <View style={styles.links}>{children}</View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that a warning does not move the keys.
  message: {minHeight: 44, justifyContent: 'center'},
  dots: {flexDirection: 'row', gap: space.lg, marginTop: space.sm, marginBottom: space.lg},
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  filled: {borderColor: colors.signInButton, backgroundColor: colors.signInButton},
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.md,
    width: 3 * KEY.width + 2 * space.md + 1,
  },
  key: {...KEY, alignItems: 'center', borderRadius: radius.pill},
  digit: {backgroundColor: colors.banner},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'stretch'},
});
