import {randomUUID} from 'node:crypto';

/** Pushes edits as one unit, as a script would: with no phone to judge them or choose their ids. */
export async function pushEdits(server, user, edits, common = {}) {
  const unit = randomUUID();
  const changes = edits.map(({fields: payload, ...edit}) => ({
    id: randomUUID(),
    baseVersion: 0,
    unit,
    payload,
    ...common,
    ...edit,
  }));
  const {body} = await server.call(user, 'POST', '/sync/push', {changes});
  return body.results.map(result => result.code ?? result.status);
}
