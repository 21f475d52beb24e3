const { spawn } = require('node:child_process');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const DEFAULT_PORT = process.env.PREVIEW_PORT ?? '8081';
const START_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 500;

function getPreviewUrl(port = DEFAULT_PORT) {
  return `http://localhost:${port}/preview`;
}

/** Starts Metro, which serves both phone bundles and the preview. */
function spawnDevServer(port, stdio) {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', port],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Development bundles override this. Without it, production bundles keep worklet debugging.
        BABEL_ENV: 'production',
      },
      stdio,
    },
  );
}

function checkIsServing(port) {
  return fetch(getPreviewUrl(port)).then(
    response => response.ok,
    () => false,
  );
}

async function waitUntilServing(port) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await checkIsServing(port))) {
    if (Date.now() > deadline) {
      throw new Error(
        `dev server did not respond: port=${port}, timeoutMs=${START_TIMEOUT_MS}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs `runTask` against the running dev server, or against one that it starts and then stops. */
async function runWithDevServer(runTask) {
  const server = (await checkIsServing(DEFAULT_PORT))
    ? null
    : spawnDevServer(DEFAULT_PORT, 'ignore');
  try {
    await waitUntilServing(DEFAULT_PORT);
    return await runTask();
  } finally {
    server?.kill();
  }
}

module.exports = {
  DEFAULT_PORT,
  getPreviewUrl,
  runWithDevServer,
  spawnDevServer,
  waitUntilServing,
};
