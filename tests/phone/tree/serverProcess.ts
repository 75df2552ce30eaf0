// The real server with the sample branch, apart from Jest's imitation of a phone.
import {PASSWORD, startSampleServer} from '../../browser/support/server';
import {clockShift} from '../../support/shiftClock';

void startSampleServer({clients: 12, weeks: 3}).then(server => {
  const methods = {
    push: server.push,
    records: async (entity: any) => (await server.book()).all(entity),
  };
  process.on('message', async ([name, ...args]) => process.send(await methods[name](...args)));
  process.on('disconnect', server.close);
  process.send({url: server.url, password: PASSWORD, shiftMs: clockShift()});
});
