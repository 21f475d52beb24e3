const { parseArgs } = require('node:util');
const {
  DEFAULT_PORT,
  getPreviewUrl,
  spawnDevServer,
  waitUntilServing,
} = require('./lib/devServer');

const { port } = parseArgs({
  options: { port: { type: 'string', default: DEFAULT_PORT } },
}).values;

const server = spawnDevServer(port, 'inherit');
server.on('exit', exitCode => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill(signal));
}
waitUntilServing(port).then(() =>
  console.log(`\nMeadowlark preview: ${getPreviewUrl(port)}\n`),
);
