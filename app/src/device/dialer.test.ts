import {Linking} from 'react-native';
import {call, composeSms} from './dialer';

test('dials only the digits, never a service code', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  expect(await call('*#+91 98765-43210#')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
});

test('says when the device cannot call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
  expect(await call('+919876543210')).toBe(false);
});

test('hands the SMS app a message whose signs stay text', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  expect(await composeSms('+91 98765 43210', 'Asha & Co\n#1')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('sms:+919876543210&body=Asha%20%26%20Co%0A%231');
});
