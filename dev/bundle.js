// Builds the release JavaScript bundle of each platform, checks its sources and compiles it.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {findHermesExecutable} = require('./hermesExecutables');
const {runMetroBundler} = require('./runMetroBundler');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', '__tests__', 'e2e', 'bench'];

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
  runMetroBundler({platform, entryPath: 'index.js', bundlePath});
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
