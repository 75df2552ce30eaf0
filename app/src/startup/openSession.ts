import {Session} from '@field/offline/session/session';
import {buildSettings} from '../device/buildSettings';
import {deviceName} from '../device/deviceName';
import {gzipBody} from '../device/gzip';
import {signInPage} from '../device/signIn';
import {openStorage} from '../device/storage';
import {tokenVault} from '../device/tokens';

/** The session on this device's adapters. Open it once, at launch. */
export const openSession = () =>
  Session.open({
    storage: openStorage('session'),
    tokens: tokenVault,
    signInPage,
    gzipBody,
    deviceName: deviceName(),
    defaultServerUrl: buildSettings.serverUrl,
  });
