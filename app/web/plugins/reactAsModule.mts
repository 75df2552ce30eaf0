import {createRequire} from 'node:module';
import type {Plugin} from 'vite';

const ID = '\0react-as-module';

const require = createRequire(import.meta.url);

/** React is CommonJS, so each of its 300 importers would copy its exports as the app starts. */
export const reactAsModule: Plugin = {
  name: 'react-as-module',
  apply: 'build',
  enforce: 'pre',
  resolveId: (source, _importer, {kind}) =>
    source === 'react' && kind === 'import-statement' ? ID : undefined,
  load: id =>
    id === ID
      ? `import React from ${JSON.stringify(require.resolve('react'))};
         export const {${Object.keys(require('react')).join()}} = React;
         export default React;`
      : undefined,
};
