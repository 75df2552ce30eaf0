const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const HEADLESS_SHELL = 'chromium-headless-shell';

/** `CHROMIUM_PATH`, or else the first of these on the PATH. Without either, Playwright uses its own. */
const find = names =>
  process.env.CHROMIUM_PATH ??
  names
    .flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
    .find(existsSync);

exports.findChromium = () => find([...BROWSERS, HEADLESS_SHELL]);

/** The headless shell builds no window for each test's phone, which halves a short test's cost. */
exports.findLightestChromium = () => find([HEADLESS_SHELL, ...BROWSERS]);
