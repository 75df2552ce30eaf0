const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM_PATH`, or else one on the PATH. Without either, Playwright uses its own. */
exports.findChromium = () =>
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name))).find(
    existsSync,
  );
