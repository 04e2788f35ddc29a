const { existsSync } = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');

/** @param {string} file @param {string} otherwise */
const ifPresent = (file, otherwise) => path.join(root, existsSync(path.join(root, file)) ? file : otherwise);

/**
 * The module that `@dapple/licence` stands for. DAPPLE_LICENCE is `test`, or the path of another LicenceService.
 * @param {string | undefined} setting
 */
function licenceModule(setting = process.env.DAPPLE_LICENCE) {
  if (!setting) return ifPresent('dev/licence.ts', 'entry/noStore.ts');
  return path.resolve(root, setting === 'test' ? 'test/licence.ts' : setting);
}

module.exports = { licenceModule, commandModule: ifPresent('dev/cli.ts', 'host/cli.ts') };
