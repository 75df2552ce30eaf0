import {z} from 'zod';

export const PASSWORD_LENGTH = {min: 8, max: 200};

export const OWN_PASSWORD_PATH = '/account/password';

/** Phone keyboards add a space after a word, and compose one letter in several ways. */
export const normalizePassword = (password: string) => password.normalize('NFKC').trim();

export function isAcceptablePassword(password: string): boolean {
  const {length} = [...normalizePassword(password)];
  return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
}

const passwordField = z.string().overwrite(normalizePassword).min(1, 'required');

export const passwordChangeSchema = z
  .object({
    currentPassword: passwordField,
    newPassword: passwordField.refine(isAcceptablePassword, {
      error: 'passwordLength',
      params: PASSWORD_LENGTH,
    }),
  })
  .refine(typed => typed.newPassword !== typed.currentPassword, {
    error: 'samePassword',
    path: ['newPassword'],
  });

export const passwordFormSchema = passwordChangeSchema
  .safeExtend({repeatPassword: passwordField})
  .refine(typed => typed.repeatPassword === typed.newPassword, {
    error: 'passwordsDiffer',
    path: ['repeatPassword'],
  });
