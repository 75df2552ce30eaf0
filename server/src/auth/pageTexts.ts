import {createInstance} from 'i18next';

const texts = {
  appName: 'Loan Officer Field',
  signIn: 'Sign in',
  signInHint: 'Use your branch account.',
  username: 'Username',
  password: 'Password',
  forgotten: 'Forgot your password? Your branch administrator can reset it.',
  wrongPassword: 'Wrong username or password. Check both and try again.',
  notEnabled: 'Account not enabled, contact your branch',
  throttled: 'Too many wrong passwords. Try again in {{minutes}} minutes.',
  choosePassword: 'Choose your password',
  choosePasswordHint: 'The password from your branch works once. Choose one that only you know.',
  newPassword: 'New password',
  repeatPassword: 'Repeat new password',
  savePassword: 'Save and sign in',
  badLength: 'Use {{min}} to {{max}} characters.',
  notRepeated: 'The two passwords differ. Type them again.',
  samePassword: 'Choose a password other than the one from your branch.',
  tookTooLong: 'That took too long. Sign in again.',
  badLink: 'This sign-in link is not valid. Go back to the app and tap Sign in.',
};

export type PageText = keyof typeof texts;

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {en: {translation: texts}},
  initAsync: false,
  // The page escapes all that it shows.
  interpolation: {escapeValue: false},
});

export const pageText = (key: PageText, values?: Record<string, number>): string =>
  i18n.t(key, {replace: values});
