const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const { PROJECT_DIRECTORY, runNodeScript } = require('./commands');

function runAutolinking(command, platform) {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

function hasNativeCode(packageName) {
  return fs.existsSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'android'),
  );
}

/** Returns the number of linked packages. Throws if a dependency with native code is not linked. */
function checkAutolinking(platform) {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const linkedNames = new Set([
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
    ...runAutolinking('resolve', expoPlatform).modules.map(
      ({ packageName }) => packageName,
    ),
  ]);
  const unlinkedNames = Object.keys(dependencies).filter(
    name => hasNativeCode(name) && !linkedNames.has(name),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `native dependencies must be autolinked: platform=${platform}, unlinkedNames=${unlinkedNames}`,
    );
  }
  return linkedNames.size;
}

/** Generates the native interfaces of every library. Throws if a specification is invalid. */
function runCodegen(platform, outputDirectory) {
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
}

module.exports = { checkAutolinking, runCodegen };
