import type {ReactNode} from 'react';
import {ActivityIndicator, ScrollView, StatusBar, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import type {Action} from '../../components/useAction';
import {Logo} from './Logo';

type PageProps = {title: string; isDense?: boolean; children: ReactNode};

/** The dark page of signing in and unlocking. */
export function SignInFrame({title, isDense, children}: PageProps) {
  const {top, bottom} = useSafeAreaInsets();
  const insets = {paddingTop: top + space.md, paddingBottom: bottom + space.md};
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, isDense && styles.dense, insets]}>
      <StatusBar barStyle="light-content" />
      <Logo size={isDense ? 56 : 88} />
      <Text variant="display" tone="inverse" role="heading" center>
        {title}
      </Text>
      {children}
    </ScrollView>
  );
}

export const Explanation = ({text}: {text: string}) => (
  <Text tone="inverse" center>
    {text}
  </Text>
);

export const Warning = ({text}: {text?: string | false}) =>
  !!text && (
    <Text variant="strong" role="alert" center style={styles.warning}>
      {text}
    </Text>
  );

type ControlProps = {label: string; onPress: Action};

export const MainButton = ({label, onPress, busy}: ControlProps & {busy?: boolean}) => (
  <Touchable aria-label={label} disabled={busy} onPress={onPress} style={styles.button}>
    {busy ? (
      <ActivityIndicator aria-hidden color={colors.signIn} />
    ) : (
      <Text variant="heading" center style={styles.buttonText}>
        {label}
      </Text>
    )}
  </Touchable>
);

export const LinkText = ({text}: {text: string}) => (
  <Text variant="detail" tone="inverse" center style={styles.link}>
    {text}
  </Text>
);

export const Link = ({label, onPress}: ControlProps) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.linkTarget}>
    <LinkText text={label} />
  </Touchable>
);

const styles = StyleSheet.create({
  page: {backgroundColor: colors.signIn},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
  },
  dense: {gap: space.sm},
  warning: {color: colors.signInWarning},
  button: {
    width: '100%',
    maxWidth: 400,
    minHeight: 54,
    borderRadius: radius.pill,
    backgroundColor: colors.signInButton,
  },
  buttonText: {color: colors.signIn},
  link: {textDecorationLine: 'underline'},
  linkTarget: {paddingHorizontal: space.lg},
});
