import {JPEG_BYTES, onboardingOf} from '@field/server/testing/oneClient';

export type User = {token: string} | undefined;

/** Sends a form as it is, and anything else as JSON. */
export async function call(url: string, user: User, method: string, path: string, body?: unknown) {
  const isForm = body instanceof FormData || body instanceof URLSearchParams;
  const reply = await fetch(url + path, {
    method,
    headers: {
      ...(user && {authorization: `Bearer ${user.token}`}),
      ...(body !== undefined && !isForm && {'content-type': 'application/json'}),
    },
    body: isForm ? body : JSON.stringify(body),
    redirect: 'manual',
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  const isJson = reply.headers.get('content-type')?.includes('json');
  return {status: reply.status, body: isJson ? JSON.parse(String(bytes)) : bytes};
}

export const push = (url: string, user: User, changes: unknown[]) =>
  call(url, user, 'POST', '/sync/push', {changes});

export const outcomesOf = ({body}: {body: any}): string[] =>
  body.results?.map(result => result.code ?? result.status) ?? [body.code];

export const expectOk = (reply: {body: any}) =>
  expect(new Set(outcomesOf(reply))).toEqual(new Set(['ok']));

/** Changes whose ids follow from `name`. One with no `op` is a create. */
export const unitOf = (name: string, ...changes: object[]): any[] =>
  changes.map((change, index) => ({
    ...{id: `change-${name}-${index}`, unit: name, op: 'create', baseVersion: 0},
    ...change,
  }));

export const onboarding = (name: string | number, passport = `P${name}X4821`) =>
  unitOf(`new-${name}`, ...onboardingOf(`client-${name}`, 'center-1', passport));

export function documentForm(fields: Record<string, string>, bytes: Buffer = JPEG_BYTES) {
  const form = new FormData();
  for (const [name, value] of Object.entries({kind: 'photo', ...fields})) form.append(name, value);
  form.append('file', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

/** Pulls to the end, keeping each record in `seen` by its id. Returns the next cursor. */
export async function pullInto(seen: Map<string, any>, url: string, user: User, since = '') {
  for (;;) {
    const {body} = await call(url, user, 'GET', `/sync/pull?since=${since}`);
    for (const row of body.records) seen.set(row.id, row);
    since = body.cursor;
    if (!body.more) return since;
  }
}
