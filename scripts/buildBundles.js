/** Runs the steps of both release builds that need no SDK, and reports the bytecode sizes. */
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { buildReleaseBundle } = require('./bundle/buildReleaseBundle');
const { listDevelopmentPaths, listModules } = require('./bundle/bundleModules');
const { checkAutolinking, runCodegen } = require('./bundle/checkNativeLinking');
const { PROJECT_DIRECTORY } = require('./bundle/commands');
const { measurePackages } = require('./bundle/measurePackages');

const MAX_ANDROID_BYTECODE_BYTES = 5000000;
const PRINTED_PACKAGE_COUNT = 20;

function printSize(label, byteCount) {
  console.log(`${byteCount.toLocaleString('en-US').padStart(12)}  ${label}`);
}

function buildPlatform(platform, maxWorkers) {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'build/bundles',
    platform,
  );
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  const linkedPackageCount = checkAutolinking(platform);
  runCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(
    `\n${platform}: ${linkedPackageCount} packages autolinked, codegen passed`,
  );

  const bundle = buildReleaseBundle({ platform, outputDirectory, maxWorkers });
  const modules = listModules(bundle);
  const developmentPaths = listDevelopmentPaths(modules);
  if (developmentPaths.length > 0) {
    throw new Error(
      `release bundle must not contain development files: paths=${developmentPaths}`,
    );
  }
  printSize(
    `bytes of JavaScript in ${modules.length} modules`,
    Buffer.byteLength(bundle.source),
  );
  printSize('bytes of Hermes bytecode, of which about:', bundle.bytecodeBytes);

  const packageSizes = measurePackages(modules, bundle.hermesFlags);
  fs.writeFileSync(
    path.join(outputDirectory, 'packageSizes.json'),
    JSON.stringify(packageSizes, null, 2),
  );
  for (const { packageName, bytecodeBytes } of packageSizes.slice(
    0,
    PRINTED_PACKAGE_COUNT,
  )) {
    printSize(packageName, bytecodeBytes);
  }

  if (
    platform === 'android' &&
    bundle.bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES
  ) {
    console.error(
      `Android bytecode must not exceed ${MAX_ANDROID_BYTECODE_BYTES} bytes: bytecodeBytes=${bundle.bytecodeBytes}`,
    );
    process.exitCode = 1;
  }
}

const { platform: platforms, 'max-workers': workerLimit } = parseArgs({
  options: {
    platform: { type: 'string', multiple: true, default: ['android', 'ios'] },
    'max-workers': { type: 'string' },
  },
}).values;

for (const platform of platforms) {
  buildPlatform(platform, workerLimit);
}
