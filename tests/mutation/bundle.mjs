import {readdirSync} from 'node:fs';
import {buildSync} from 'esbuild';

const FOLDERS = [
  '.',
  'cash',
  'centers',
  'clients',
  'collections',
  'lending',
  'paths',
  'problems',
  'review',
];
/** These are slow, or test nothing that is mutated. */
const LEFT_OUT = /(property|search|cardCode|travel)\.test/;

const tests = FOLDERS.flatMap(folder =>
  readdirSync(`core/src/${folder}`)
    .filter(name => name.endsWith('.test.ts') && !LEFT_OUT.test(name))
    .map(name => `describe('${name}', () => require('./core/src/${folder}/${name}'));`),
);

buildSync({
  stdin: {contents: tests.join('\n'), resolveDir: '.'},
  bundle: true,
  packages: 'external',
  platform: 'node',
  outfile: 'core-tests.cjs',
});
