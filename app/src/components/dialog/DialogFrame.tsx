import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal as PaperModal} from 'react-native-paper';
import {useTranslation} from '../../locales/useTranslation';
import {Button, type ButtonProps, ButtonRow} from '../Button';
import {Text} from '../Text';
import {colors, radius, space} from '../theme';
import {ToastHost} from '../toast/ToastHost';
import {Window} from './Window';

export type DialogProps = {
  title: string;
  /** Called for the back button, Escape and a tap outside. */
  onClose: () => void;
  /** False when only a button may close it. */
  dismissable?: boolean;
  children?: ReactNode;
  /** What differs from a Cancel button that calls `onClose`. */
  cancel?: Partial<ButtonProps>;
  /** The main button, beside Cancel. */
  action?: ButtonProps;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
};

/** A window of its own keeps focus and screen readers inside the dialog. */
export function DialogFrame(props: DialogProps & {above?: ReactNode}) {
  const {title, onClose, children, cancel, action, scroll = true, dismissable = true} = props;
  const {t} = useTranslation();
  return (
    <Window transparent title={title} onClose={() => dismissable && onClose()}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperModal
            visible
            dismissable={dismissable}
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.closeDialog')}
            contentContainerStyle={styles.dialog}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
            <View style={styles.actions}>
              <ButtonRow>
                <Button
                  grow
                  variant="outline"
                  label={t('common.cancel')}
                  onPress={onClose}
                  {...cancel}
                />
                {action && <Button grow {...action} />}
              </ButtonRow>
            </View>
          </PaperModal>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
      {props.above}
    </Window>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    justifyContent: 'flex-start',
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
  },
  title: {flexShrink: 0, marginTop: 20, marginBottom: space.sm, paddingHorizontal: 20},
  body: {gap: space.md, paddingHorizontal: 20, paddingVertical: space.xs},
  actions: {padding: 20, paddingTop: space.lg},
});
