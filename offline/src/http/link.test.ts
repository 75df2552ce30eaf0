import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createLink} from './link';

async function failureFrom(answer: RequestListener, timeoutMs?: number) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const link = createLink({gzipBody: jest.fn(), onServerTime: jest.fn()});
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const error: any = await link(url, {method: 'GET', path: '/', timeoutMs}).catch(caught => caught);
  server.closeAllConnections();
  server.close();
  return error.kind;
}

test.each([
  [200, '<html>Top up your data</html>', 'unreachable'],
  [200, '{"portal":true}', 'unreachable'],
  [401, '<html>Log in to this network</html>', 'unreachable'],
  [408, '', 'busy'],
  [429, '', 'busy'],
  [502, 'Bad gateway', 'busy'],
  [413, '<html>Too large</html>', 'refused'],
  [400, '{"code":"badCursor","error":"No."}', 'refused'],
  [403, '{"code":"deactivated","error":"No."}', 'revoked'],
])('%i %s is %s', async (status, body, kind) => {
  expect(await failureFrom((_request, response) => response.writeHead(status).end(body))).toBe(
    kind,
  );
});

test('silence is a timeout, and a cut connection is unreachable', async () => {
  expect(await failureFrom(() => {}, 20)).toBe('timeout');
  expect(await failureFrom(request => request.socket.destroy())).toBe('unreachable');
});

test('a network error that comes once the time is up is a timeout, as on Android', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  const kind = await failureFrom(request => {
    clock.mockReturnValue(30_000);
    request.socket.destroy();
  });
  clock.mockRestore();
  expect(kind).toBe('timeout');
});
