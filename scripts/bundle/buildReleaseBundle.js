const fs = require('node:fs');
const path = require('node:path');
const {
  compileBytecode,
  PROJECT_DIRECTORY,
  runNodeScript,
} = require('./commands');

// React Native's Xcode build phase fixes these flags.
const IOS_HERMES_FLAGS = ['-O', '-output-source-map'];

function readAndroidHermesFlags() {
  const buildScript = fs.readFileSync(
    path.join(PROJECT_DIRECTORY, 'android/app/build.gradle'),
    'utf8',
  );
  const [, flagList] = buildScript.match(/hermesFlags = (\[.*\])/);
  return JSON.parse(flagList);
}

/** Runs Metro and hermesc with the options that the Gradle and Xcode release builds pass. */
function buildReleaseBundle({ platform, outputDirectory, maxWorkers }) {
  const sourcePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${sourcePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const hermesFlags =
    platform === 'android' ? readAndroidHermesFlags() : IOS_HERMES_FLAGS;

  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${sourcePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, 'assets')}`,
    ...(maxWorkers ? [`--max-workers=${maxWorkers}`] : []),
  ]);
  compileBytecode({ sourcePath, bytecodePath, hermesFlags });

  return {
    source: fs.readFileSync(sourcePath, 'utf8'),
    sourceMap: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')),
    bytecodeBytes: fs.statSync(bytecodePath).size,
    hermesFlags,
  };
}

module.exports = { buildReleaseBundle };
