import {plainText} from '@field/core/values/text';

export type ServerAddress =
  {ok: true; url: string} | {ok: false; problem: 'required' | 'notAnAddress' | 'notEncrypted'};

// React Native's URL class parses too little to be of use here.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])\.?(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOCAL_NETWORK = /^((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|.+\.local)$/;
const DEFAULT_PORTS: Record<string, number> = {http: 80, https: 443};

/**
 * Reads a typed or pasted address down to its origin. Plain HTTP is for loopback only, and in a
 * debug build for the local network, where the developer's machine is.
 */
export function parseServerAddress(typed: string, {isDebug = false} = {}): ServerAddress {
  // Phone keyboards put a space after a dot or a colon.
  const text = plainText(typed)
    .toLowerCase()
    .replace(/ ?([.:/]) ?/g, '$1');
  if (!text) return {ok: false, problem: 'required'};
  const [, typedScheme, host, typedPort] = ADDRESS.exec(text) ?? [];
  const port = typedPort === undefined ? undefined : Number(typedPort);
  const isBadPort = port !== undefined && (port < 1 || port > 65_535);
  if (!host || /^https?$|\.\./.test(host) || isBadPort) return {ok: false, problem: 'notAnAddress'};

  const mayBePlain = LOOPBACK.test(host) || (isDebug && LOCAL_NETWORK.test(host));
  const scheme = typedScheme ?? (mayBePlain ? 'http' : 'https');
  if (scheme === 'http' && !mayBePlain) return {ok: false, problem: 'notEncrypted'};
  const suffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return {ok: true, url: `${scheme}://${host}${suffix}`};
}
