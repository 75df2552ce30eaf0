import {Session} from '@field/offline/session/session';
import {buildSettings} from './buildSettings';
import {gzipBody} from './gzip';
import {signInPage} from './signIn';
import {openStorage} from './storage';
import {tokenVault} from './tokens';

/** The session on this device's adapters. Open it once, at launch. */
export const openSession = () =>
  Session.open({
    storage: openStorage('session'),
    tokens: tokenVault,
    signInPage,
    gzipBody,
    defaultServerUrl: buildSettings.serverUrl,
  });
