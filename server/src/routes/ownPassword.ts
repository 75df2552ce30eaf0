import {OWN_PASSWORD_PATH, passwordChangeSchema} from '@field/core/protocol/passwords';
import {accountOf, setPassword} from '../auth/accounts';
import {isPasswordOf} from '../auth/passwords';
import {admitAttempt, forgetAttempts} from '../auth/throttle';
import {refusal} from '../http/errors';
import type {Routes} from './routes';

export const ownPasswordRoutes: Routes = (api, {database: {db}, now}) => {
  api.post(
    OWN_PASSWORD_PATH,
    {
      schema: {
        summary: "Change the caller's password, and end the caller's other sessions",
        body: passwordChangeSchema,
      },
      bodyLimit: 4096,
    },
    async ({caller, bearer, ip, body: {currentPassword, newPassword}}, reply) => {
      const {id, username, passwordHash} = await accountOf(db, caller.id);
      if (!(await admitAttempt(db, username, ip, now()))) {
        throw refusal(429, {code: 'tooManyPasswords'});
      }
      // A request repeated after a lost reply finds the new password in place.
      const isProved =
        (await isPasswordOf(passwordHash, currentPassword)) ||
        (await isPasswordOf(passwordHash, newPassword));
      if (!isProved) throw refusal(400, {code: 'wrongPassword'});
      await setPassword(db, id, newPassword, {keptSessionId: bearer?.sessionId});
      await forgetAttempts(db, username);
      return reply.code(204).send();
    },
  );
};
