import {Linking} from 'react-native';
import {authorize} from 'react-native-app-auth';
import {signInPage} from './signIn';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

test("opens the server's page, and hands back the code with its verifier", async () => {
  jest.mocked(authorize).mockResolvedValue({authorizationCode: 'c', codeVerifier: 'v'} as any);
  expect(await signInPage.open('https://branch.example')).toEqual({
    code: 'c',
    codeVerifier: 'v',
    redirectUri: 'org.loanofficerfield.app:/signed-in',
  });
  expect(jest.mocked(authorize).mock.lastCall![0]).toMatchObject({
    serviceConfiguration: {authorizationEndpoint: 'https://branch.example/auth/authorize'},
    skipCodeExchange: true,
    dangerouslyAllowInsecureHttpRequests: false,
  });
});

test.each(['User cancelled flow', '(org.openid.appauth.general error -3.)'])(
  '"%s" is no failure',
  async message => {
    jest.mocked(authorize).mockRejectedValue(new Error(message));
    expect(await signInPage.open('https://branch.example')).toBeUndefined();
  },
);

test('a phone with no browser is a failure', async () => {
  jest.mocked(authorize).mockRejectedValue(new Error('No browser found'));
  await expect(signInPage.open('https://branch.example')).rejects.toThrow('No browser');
});

test('an answer that reaches a new process counts once, and only with its own state', async () => {
  const state = await new Promise(resolve => {
    jest.mocked(authorize).mockImplementation(({additionalParameters}) => {
      resolve(additionalParameters.state);
      return new Promise(() => {});
    });
    void signInPage.open('https://branch.example');
  });
  const launchWith = (given: unknown) => {
    const url = `org.loanofficerfield.app:/signed-in?code=c&state=${given}&code_verifier=v`;
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    return signInPage.takeReturned();
  };
  expect(await launchWith('another')).toBeUndefined();
  expect(await launchWith(state)).toMatchObject({
    code: 'c',
    codeVerifier: 'v',
    serverUrl: 'https://branch.example',
  });
  expect(await launchWith(state)).toBeUndefined();
});
