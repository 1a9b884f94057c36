// Builds the release JavaScript bundle of each platform, checks its sources and compiles it.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {findHermesExecutable} = require('./hermesExecutables');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', '__tests__', 'e2e', 'bench'];
const REACT_NATIVE_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');

function assertNoDevelopmentSources(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.includes(path.relative(PROJECT_DIRECTORY, source).split(path.sep)[0]),
  );
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${developmentSources.join(', ')}`);
  }
}

function buildBundle(platform) {
  const bundlePath = path.join(PROJECT_DIRECTORY, 'build', platform, 'index.bundle');
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync(process.execPath, [REACT_NATIVE_CLI, 'bundle', ...options], {stdio: 'inherit'});
  assertNoDevelopmentSources(`${bundlePath}.map`);

  const compilerPath = findHermesExecutable('hermes-compiler/hermesc', 'hermesc');
  execFileSync(
    compilerPath,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(`${platform}: ${fs.statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode`);
}

['android', 'ios'].forEach(buildBundle);
