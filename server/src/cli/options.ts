import {existsSync} from 'node:fs';
import {parseInteger} from '@field/core/values/numbers';
import {InvalidArgumentError, Option} from 'commander';

export const LOOPBACK = '127.0.0.1';

export const wholeNumber = (min: number, max: number) => (typed: string) => {
  const parsed = parseInteger(typed);
  if (parsed.ok && parsed.value >= min && parsed.value <= max) return parsed.value;
  throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
};

export function requirePath(path: string) {
  if (!existsSync(path)) throw new Error(`${path} does not exist.`);
}

export const dataOption = () =>
  new Option('--data <dir>', "the folder of the server's data").makeOptionMandatory();

export const portOption = () =>
  new Option('--port <n>', 'the port to listen on; 0 picks a free one')
    .argParser(wholeNumber(0, 65_535))
    .default(8080);
