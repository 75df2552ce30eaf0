import {tokenVault} from './tokens';

let mockEntry: {password: string; options?: unknown} | false = {password: '{"owner":"former"}'};

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'aesGcm'},
  getGenericPassword: async () => mockEntry,
  setGenericPassword: async (_name: string, password: string, options: unknown) =>
    (mockEntry = {password, options}),
  resetGenericPassword: async () => (mockEntry = false),
}));

test("drops a former install's tokens, and keeps its own on this device until cleared", async () => {
  expect(await tokenVault.load()).toBeUndefined();
  const tokens = {owner: 'ravi', sessionToken: 's', sessionTokenExpiresAt: 1, refreshToken: 'r'};
  await tokenVault.save(tokens);
  expect(mockEntry).toMatchObject({options: {accessible: 'thisDeviceOnly'}});
  expect(await tokenVault.load()).toEqual(tokens);
  await tokenVault.clear();
  expect(await tokenVault.load()).toBeUndefined();
});
