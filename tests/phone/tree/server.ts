import {fork} from 'node:child_process';
import {once} from 'node:events';
import {shiftClock} from '../../support/shiftClock';

/** Also sets the phone's clock to the server's. */
export async function startServer() {
  const child = fork(`${__dirname}/serverProcess.ts`, {execArgv: ['--import', 'tsx']});
  const exit = once(child, 'exit');
  async function answer() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) throw new Error('The server has ended.');
    return message;
  }
  const ask = (...call: unknown[]) => (child.send(call), answer());
  const {url, password, shiftMs} = await answer();
  shiftClock(shiftMs);
  return {
    url,
    password,
    records: (entity: string): Promise<any[]> => ask('records', entity),
    push: (username: string, change: object) => ask('push', username, change),
    close: () => (child.disconnect(), exit),
  };
}
