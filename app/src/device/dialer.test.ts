import {Linking} from 'react-native';
import {call} from './dialer';

test('dials only the digits, never a service code', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  expect(await call('*#+91 98765-43210#')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
});

test('says when the device cannot call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
  expect(await call('+919876543210')).toBe(false);
});
