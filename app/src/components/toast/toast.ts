import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {errorText} from '../../locales/errorText';

type Message = {type: 'success' | 'error'; text: string};

const SHOWN_MS = {success: 2500, error: 7000};
const READING_MS_PER_LETTER = 60;

let showing: Message | undefined;

function show(message: Message) {
  showing = message;
  Toast.show({
    type: message.type,
    text1: message.text,
    visibilityTime: Math.max(SHOWN_MS[message.type], message.text.length * READING_MS_PER_LETTER),
    onHide: () => {
      if (showing === message) showing = undefined;
      // When a phone wakes, an old toast's timer can fire just after the next toast, and hide it.
      else carryToastOver();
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
