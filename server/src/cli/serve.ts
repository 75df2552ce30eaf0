import {Command} from 'commander';
import {isDemoFolder} from './dataFolder';
import {listen} from './listen';
import {dataOption, portOption} from './options';

export const serveCommand = new Command('serve')
  .description('run the server; DATABASE_URL selects PostgreSQL')
  .addOption(dataOption())
  .addOption(portOption())
  .action(async ({data, port}: {data: string; port: number}) => {
    if (isDemoFolder(data)) {
      throw new Error(`${data} is a demo's folder, whose passwords are public. Choose another.`);
    }
    console.log(`Serving at ${await listen(data, port, process.stderr)}`);
  });
