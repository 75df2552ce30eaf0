import {newClient} from '@field/core/testing/newClient';
import type {TestServer, TestUser} from './testServer';

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010203', 'hex');

let changeCount = 0;

/** Pushes one unit, and gives its results. */
export async function pushUnit(server: TestServer, user: TestUser, ...changes: object[]) {
  const unit = `unit-${changeCount}`;
  const defaults = {op: 'create', baseVersion: 0, unit};
  const sent = changes.map(change => ({
    id: `change-${1000 + changeCount++}`,
    ...defaults,
    ...change,
  }));
  const {body} = await server.call(user, 'POST', '/sync/push', {changes: sent});
  return body.results as {id: string; status: string; review?: true}[];
}

export const centerOf = (recordId: string, {id: officerId}: TestUser) => ({
  entity: 'center' as const,
  recordId,
  payload: {name: recordId, officerId, meetingWeekday: 3, meetingTime: '09:30'},
});

export const onboardingOf = (clientId: string, centerId: string, passport: string) =>
  newClient(
    [clientId, `${clientId}-id`, `${clientId}-home`],
    {dateOfBirth: '1990-01-01', status: 'pending', centerId},
    {value: passport},
    {isPrimary: true},
  );

/** Gives the first officer `center-1`, with `client-1` in it. */
export async function addOneClient(server: TestServer) {
  await pushUnit(server, server.admin, centerOf('center-1', server.officer));
  await pushUnit(server, server.officer, ...onboardingOf('client-1', 'center-1', 'K1234567'));
}

export const handCenterOver = (server: TestServer) =>
  pushUnit(server, server.admin, {
    ...{entity: 'center', recordId: 'center-1', op: 'update', baseVersion: 1},
    payload: {officerId: server.colleague.id},
  });
