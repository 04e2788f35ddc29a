// What a native build needs besides its project. Prebuild runs this, so `expo run` and EAS do too.
const { execSync } = require('node:child_process');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { WarningAggregator, withDangerousMod } = require('expo/config-plugins');

const { xcodeFault } = require('./xcode');

/** Prebuild lists Expo and React again under `dependencies`, which the installed `dapple` command would pull in. */
function dropRepeatedDependencies(file, manifestIn) {
  if (!existsSync(file)) return;
  const json = JSON.parse(readFileSync(file, 'utf8'));
  const manifest = manifestIn(json);
  if (!manifest.dependencies) return;
  const others = Object.entries(manifest.dependencies).filter(([name]) => !(name in manifest.devDependencies));
  manifest.dependencies = others.length > 0 ? Object.fromEntries(others) : undefined;
  writeFileSync(file, `${JSON.stringify(json, null, 2)}\n`);
}

function setUp(mod) {
  const { projectRoot } = mod.modRequest;
  dropRepeatedDependencies(join(projectRoot, 'package.json'), (json) => json);
  dropRepeatedDependencies(join(projectRoot, 'package-lock.json'), (json) => json.packages['']);
  // Dapple's scripts install libraries without their scripts, and Skia's puts its binaries where a native build looks.
  execSync('npm exec --no -- install-skia', { cwd: projectRoot });
  return mod;
}

function setUpIos(mod) {
  // Another system can generate the project, for a Mac to build.
  const fault = process.platform === 'darwin' && xcodeFault();
  if (fault) WarningAggregator.addWarningIOS('Xcode', fault);
  return setUp(mod);
}

exports.withSetUp = (config) => withDangerousMod(withDangerousMod(config, ['ios', setUpIos]), ['android', setUp]);
