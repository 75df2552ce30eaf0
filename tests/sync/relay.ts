import {once} from 'node:events';
import {createServer, type IncomingMessage, request} from 'node:http';
import type {AddressInfo} from 'node:net';
import {PROTOCOL_HEADER} from '@field/core/protocol/version';

/** Stands between a phone and its test server, to watch requests and to alter or hold them. */
export async function startRelay(serverUrl: string) {
  const seen: IncomingMessage[] = [];
  const switches = {requestHeaders: {}, hidesProtocol: false, onHeld: undefined as any};
  const relay = createServer((incoming, outgoing) => {
    seen.push(incoming);
    const {onHeld, requestHeaders, hidesProtocol} = switches;
    switches.onHeld = undefined;
    if (onHeld) return onHeld();
    const options = {method: incoming.method, headers: {...incoming.headers, ...requestHeaders}};
    const passedOn = request(serverUrl + incoming.url, options, reply => {
      if (hidesProtocol) delete reply.headers[PROTOCOL_HEADER];
      reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
    });
    incoming.pipe(passedOn.on('error', () => outgoing.destroy()));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    seen,
    switches,
    /** Resolves once the next request has come. It is never answered. */
    holdNext: () => new Promise(resolve => (switches.onHeld = resolve)),
    close: () => relay.close().closeAllConnections(),
  };
}
