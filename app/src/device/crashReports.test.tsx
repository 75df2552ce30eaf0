import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import * as Sentry from '@sentry/react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {reportError} from '../components/reportError';
import {noteScreen, setCrashOfficer, startCrashReports} from './crashReports';

const CLIENT = {name: 'Sunita Devi', phone: '+918123450002', passport: 'K1234567'};

const received: string[] = [];
const arrivals = new EventEmitter();
let isUnreachable = false;
const standIn = createServer(async (request, response) => {
  if (isUnreachable) return request.socket.destroy();
  received.push(Buffer.concat(await request.toArray()).toString());
  response.end('{}');
  arrivals.emit('report');
});

function Profile() {
  const [hasCrashed, setCrashed] = useState(false);
  if (hasCrashed) {
    const error = new TypeError(`Cannot show ${CLIENT.name}\n    at ${CLIENT.passport}`, {
      cause: new Error(CLIENT.phone),
    });
    throw Object.assign(error, {client: CLIENT});
  }
  return <Text onPress={() => setCrashed(true)}>{CLIENT.name}</Text>;
}

beforeAll(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
});
afterAll(async () => {
  await Sentry.close();
  standIn.closeAllConnections();
  standIn.close();
});

test('without a DSN nothing starts', () => {
  startCrashReports('');
  reportError(new Error('Unheard'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() =>
    startCrashReports(`http://key@127.0.0.1:${(standIn.address() as AddressInfo).port}/1`),
  );
  beforeEach(() => void received.splice(0));

  test("a crash with a client on screen reports the officer's id, and nothing of the client", async () => {
    setCrashOfficer('officer-1');
    noteScreen('Client');
    Sentry.addBreadcrumb({category: 'xhr', data: {url: `/clients?q=${CLIENT.phone}`}});
    render(
      <ErrorBoundary onError={reportError}>
        <Profile />
      </ErrorBoundary>,
    );
    const arrival = once(arrivals, 'report');
    fireEvent.press(screen.getByText(CLIENT.name));
    await arrival;

    const event = JSON.parse(received[0]!.split('\n')[2]!);
    expect(event.user).toEqual({id: 'officer-1'});
    expect(event).toMatchObject({release: expect.stringMatching(/@\d+\.\d+/), dist: '1'});
    expect(event.breadcrumbs).toMatchObject([{category: 'screen', message: 'Client'}]);
    expect(event.exception.values.map(({type}: any) => type)).toContain('TypeError');
    expect(received.join()).toContain('"function":"Profile"');
    for (const fact of Object.values(CLIENT)) expect(received.join()).not.toContain(fact);
  });

  test('a report that cannot be delivered is dropped, not kept for later', async () => {
    isUnreachable = true;
    reportError(new RangeError('Lost'));
    await Sentry.flush();
    isUnreachable = false;
    reportError(new SyntaxError('Delivered'));
    await Sentry.flush();
    expect(received).toEqual([expect.stringContaining('SyntaxError')]);
  });
});
