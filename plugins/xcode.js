// `npm run ios` runs this before it installs anything, so it needs no library.
const { spawnSync } = require('node:child_process');

/** Expo 57's Swift needs it. An older one fails minutes into the build, with errors that do not say so. */
const LEAST_XCODE = '26.4';

/** Why the selected Xcode cannot build the app, or null. */
exports.xcodeFault = () => {
  const { stdout } = spawnSync('xcodebuild', ['-version'], { encoding: 'utf8' });
  const found = /^Xcode (\d[\d.]*)/m.exec(stdout ?? '')?.[1];
  if (found && found.localeCompare(LEAST_XCODE, 'en', { numeric: true }) >= 0) return null;
  const cause = found ? `Xcode ${found} is selected` : 'none is selected';
  return `The iOS app needs a Mac with Xcode ${LEAST_XCODE} or later, and ${cause}. Install it, then run: sudo xcode-select --switch /Applications/Xcode.app`;
};
