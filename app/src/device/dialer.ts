import {Linking} from 'react-native';

/** Opens the dialer on a stored number. Resolves with false on a device that cannot call. */
export function call(phone: string): Promise<boolean> {
  // Dropping * and # keeps a stored number from running as a service code.
  return Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).then(
    () => true,
    () => false,
  );
}
