import {parseServerAddress} from './serverAddress';

test.each([
  [' Branch. Example.org ', 'https://branch.example.org'],
  ['HTTPS://branch.example.org:443/auth/authorize?x=1', 'https://branch.example.org'],
  ['branch.example.org:८४४३/', 'https://branch.example.org:8443'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
  ['192.168.1.5', 'https://192.168.1.5'],
])('reads %j', (typed, url) => expect(parseServerAddress(typed)).toEqual({ok: true, url}));

test.each([
  [' ', 'required'],
  ['https://', 'notAnAddress'],
  ['my branch', 'notAnAddress'],
  ['ftp://example.org', 'notAnAddress'],
  ['example.org:99999', 'notAnAddress'],
  ['http://localhost@example.org', 'notAnAddress'],
  ['http://example.org', 'notEncrypted'],
  ['http://127.0.0.1.example.org', 'notEncrypted'],
  ['http://10.0.2.2:8080', 'notEncrypted'],
])('refuses %j', (typed, problem) =>
  expect(parseServerAddress(typed)).toEqual({ok: false, problem}),
);

test("a debug build may reach the developer's machine in the clear, and nothing public", () => {
  expect(parseServerAddress('10.0.2.2:8080', {isDebug: true})).toEqual({
    ok: true,
    url: 'http://10.0.2.2:8080',
  });
  expect(parseServerAddress('http://example.org', {isDebug: true}).ok).toBe(false);
});
