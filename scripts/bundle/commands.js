const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's standard output, and prints it if the command fails. */
function runCommand(command, commandArguments) {
  try {
    return execFileSync(command, commandArguments, {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  } catch (error) {
    process.stderr.write(error.stdout ?? '');
    throw error;
  }
}

function runNodeScript(moduleName, scriptArguments) {
  return runCommand(process.execPath, [
    require.resolve(moduleName),
    ...scriptArguments,
  ]);
}

function compileBytecode({ sourcePath, bytecodePath, hermesFlags }) {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermescPath, [
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    ...hermesFlags,
    sourcePath,
  ]);
}

module.exports = { compileBytecode, PROJECT_DIRECTORY, runNodeScript };
