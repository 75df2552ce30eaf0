import {readdirSync} from 'node:fs';
import {buildSync} from 'esbuild';

const tests = [
  '.',
  'cash',
  'centers',
  'clients',
  'collections',
  'lending',
  'problems',
  'review',
].flatMap(folder =>
  readdirSync(`core/src/${folder}`)
    .filter(name => name.endsWith('.test.ts'))
    .map(name => `import './core/src/${folder}/${name}';`),
);

buildSync({
  stdin: {contents: tests.join('\n'), resolveDir: '.'},
  bundle: true,
  platform: 'node',
  outfile: 'core-tests.cjs',
});
