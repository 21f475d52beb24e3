const MODULE_START_PATTERN = /^(?=__d\(function)/m;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|scripts|test)\/|^\/src\/.*__tests__\//;

/** Lists `{ filePath, code }` for each module of a Metro bundle. */
function listModules({ source, sourceMap }) {
  const [, ...moduleCodes] = source.split(MODULE_START_PATTERN);
  // `sources` names the polyfills, then the modules in bundle order.
  const filePaths = sourceMap.sources
    .slice(-moduleCodes.length)
    .map(filePath => filePath.replaceAll('\\', '/'));
  if (filePaths[0] !== '/index.js') {
    throw new Error(`first module must be /index.js: filePath=${filePaths[0]}`);
  }
  return moduleCodes.map((code, index) => ({
    filePath: filePaths[index],
    code,
  }));
}

function listDevelopmentPaths(modules) {
  return modules
    .map(({ filePath }) => filePath)
    .filter(filePath => DEVELOPMENT_PATH_PATTERN.test(filePath));
}

/** Returns a map from each npm package name, or '(app)', to the code of all its modules. */
function groupCodeByPackage(modules) {
  const codeByPackage = new Map();
  for (const { filePath, code } of modules) {
    const packageName = filePath.match(PACKAGE_NAME_PATTERN)?.[1] ?? '(app)';
    codeByPackage.set(
      packageName,
      (codeByPackage.get(packageName) ?? '') + code,
    );
  }
  return codeByPackage;
}

module.exports = { groupCodeByPackage, listDevelopmentPaths, listModules };
