const { join } = require('node:path');

const { buildSync } = require('esbuild');

/** The script that Android's WebView runs to pre-optimise ProRes. */
exports.bundleTranscodePage = () =>
  buildSync({
    entryPoints: [join(__dirname, '../modules/video/page/transcode.ts')],
    bundle: true,
    minify: true,
    target: 'chrome94',
    write: false,
  }).outputFiles[0].text;
