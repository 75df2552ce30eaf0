import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program to its end and throws if it fails. With `quiet`, returns its output unshown. */
export function run(program, args, {quiet = false, ...options} = {}) {
  const {error, status, stdout, stderr} = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    // Standard input is left for the command that follows an install.
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  if (status === 0) return stdout;
  const output = error?.message ?? (quiet ? stdout + stderr : '');
  throw new Error(`${[program, ...args].join(' ')} failed.\n${output}`.trim());
}

/** Through Node where npm gave its own path, since `npm` is only a shell script on Windows. */
export function npm(args, options) {
  const script = process.env.npm_execpath;
  return script ? run(process.execPath, [script, ...args], options) : run('npm', args, options);
}

/** Progress goes to standard error, and nowhere under `npm run -s`. */
export function announce(message) {
  if (process.env.npm_config_loglevel !== 'silent') console.error(message);
}

/** Ends a script with its error's message, in place of a stack trace. */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
