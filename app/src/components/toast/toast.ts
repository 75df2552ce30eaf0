import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {errorText} from '../../locales/errorText';

type Message = {type: 'success' | 'error'; text: string};

const SHOWN_MS = {success: 2500, error: 7000};

let showing: Message | undefined;

function show(message: Message) {
  showing = message;
  Toast.show({
    type: message.type,
    text1: message.text,
    visibilityTime: SHOWN_MS[message.type],
    onHide: () => {
      if (showing === message) showing = undefined;
    },
  });
}

function announce(message: Message) {
  show(message);
  AccessibilityInfo.announceForAccessibility(message.text);
}

export const toast = {
  success: (text: string) => announce({type: 'success', text}),
  /** Takes ready words, or anything that was thrown. */
  error: (cause: unknown) =>
    announce({type: 'error', text: typeof cause === 'string' ? cause : errorText(cause)}),
};

/** A dialog shows toasts in its own window; when it closes, the current one moves to the next. */
export function carryToastOver() {
  if (showing) show(showing);
}
