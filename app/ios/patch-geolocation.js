// @react-native-community/geolocation keeps tracking in the background only if it has itself asked
// for "Always" permission, and lets iOS pause updates for good during a long meeting. The Podfile
// runs this to mend both. With --check it only confirms that the patch still fits.
const {readFileSync, writeFileSync} = require('node:fs');

const FILE = require.resolve('@react-native-community/geolocation/ios/RNCGeolocation.mm');
const ANCHOR = '  _locationManager.desiredAccuracy = desiredAccuracy;\n';
const ADDITION = `  [self enableBackgroundLocationUpdates];
  _locationManager.pausesLocationUpdatesAutomatically = NO;
  _locationManager.showsBackgroundLocationIndicator = YES;
`;

const source = readFileSync(FILE, 'utf8');
if (source.split(ANCHOR).length !== 2) {
  throw new Error(`${FILE} has changed. Update ${__filename} to match it.`);
}
if (!process.argv.includes('--check') && !source.includes(ADDITION)) {
  writeFileSync(FILE, source.replace(ANCHOR, ANCHOR + ADDITION));
}
