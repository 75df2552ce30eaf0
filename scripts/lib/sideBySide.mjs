import {createRequire} from 'node:module';
import {ROOT} from './commands.mjs';

const require = createRequire(import.meta.url);

/**
 * Runs `command NAME` for all names at once, with the name before each line of output.
 * Resolves to the names of those that failed.
 */
export async function runSideBySide(command, names) {
  const named = names.map(name => ({name, command: `${command} ${name}`}));
  const {result} = require('concurrently').concurrently(named, {cwd: ROOT, padPrefix: true});
  const endings = await result.catch(withFailures => withFailures);
  // After Ctrl-C, every exit code is given as 0.
  return endings
    .filter(({exitCode, killed}) => exitCode !== 0 || killed)
    .map(({index}) => names[index]);
}
