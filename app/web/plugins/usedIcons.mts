import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const LIBRARY = '@react-native-vector-icons/material-design-icons';
const ID = 'virtual:used-icons';

const require = createRequire(import.meta.url);

/** The icons whose names stand in quotes anywhere in the folder. */
function glyphsNamedIn(folder: string): Record<string, string> {
  const codes: Record<string, number> = require(`${LIBRARY}/glyphmaps/MaterialDesignIcons.json`);
  const quoted = new Set(
    readdirSync(folder, {recursive: true, encoding: 'utf8'})
      .filter(path => /\.tsx?$/.test(path))
      .flatMap(
        path => readFileSync(join(folder, path), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
      ),
  );
  return Object.fromEntries(
    Object.entries(codes)
      .filter(([name]) => quoted.has(name))
      .map(([name, code]) => [name, String.fromCodePoint(code)]),
  );
}

/** Gives `icons.tsx` the glyphs that the app uses, and a font of those alone: the whole is 1.3 MB. */
export const usedIcons = (sourceFolder: string): Plugin => ({
  name: 'used-icons',
  resolveId: source => (source === ID ? `\0${ID}` : undefined),
  async load(id) {
    if (id !== `\0${ID}`) return undefined;
    const glyphs = glyphsNamedIn(sourceFolder);
    const whole = readFileSync(require.resolve(`${LIBRARY}/fonts/MaterialDesignIcons.ttf`));
    const font = await subsetFont(whole, Object.values(glyphs).join(''), {targetFormat: 'sfnt'});
    return `export const glyphs = ${JSON.stringify(glyphs)};
            export const fontInBase64 = '${font.toString('base64')}';`;
  },
});
