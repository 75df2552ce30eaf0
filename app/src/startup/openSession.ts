import {withProfileInKeychain} from '@field/offline/session/profileInKeychain';
import {Session} from '@field/offline/session/session';
import {buildSettings} from '../device/buildSettings';
import {deviceName} from '../device/deviceName';
import {gzipBody} from '../device/gzip';
import {keychain} from '../device/keychain';
import {signInPage} from '../device/signIn';
import {openStorage} from '../device/storage';
import {tokenVault} from '../device/tokens';

/** The session on this device's adapters. Open it once, at launch. */
export const openSession = () =>
  Session.open({
    storage: withProfileInKeychain(openStorage('session'), keychain),
    tokens: tokenVault,
    signInPage,
    gzipBody,
    deviceName: deviceName(),
    defaultServerUrl: buildSettings.serverUrl,
  });
