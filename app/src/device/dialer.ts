import {Linking, Platform} from 'react-native';

// Dropping * and # keeps a stored number from running as a service code.
const digitsOf = (phone: string) => phone.replace(/[^\d+]/g, '');

const open = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

/** Opens the dialer on a stored number. Resolves with false on a device that cannot call. */
export const call = (phone: string) => open(`tel:${digitsOf(phone)}`);

/** Opens the SMS app with a message to send. Resolves with false on a device that has none. */
export function composeSms(phone: string, text: string) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return open(`sms:${digitsOf(phone)}${separator}body=${encodeURIComponent(text)}`);
}
