const path = require('node:path');

const BINARY_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};

/** `packageDirectory` is relative to node_modules and holds one directory per operating system. */
function findHermesExecutable(packageDirectory, executableName) {
  return path.join(
    __dirname,
    '../node_modules',
    packageDirectory,
    BINARY_DIRECTORIES[process.platform],
    executableName,
  );
}

module.exports = {findHermesExecutable};
