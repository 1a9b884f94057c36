const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const REACT_NATIVE_CLI = path.join(__dirname, '../node_modules/react-native/cli.js');

/** Writes a release bundle and `<bundlePath>.map`. As in a native build, Hermes gets it unminified. */
function runMetroBundler({platform, entryPath, bundlePath}) {
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync(process.execPath, [REACT_NATIVE_CLI, 'bundle', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

module.exports = {runMetroBundler};
