const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { groupCodeByPackage } = require('./bundleModules');
const { compileBytecode } = require('./commands');

/**
 * Lists `{ packageName, bytecodeBytes }`, largest first. Each package is compiled alone, without
 * the string table that the bundle shares, so the sum differs from the bundle by a few percent.
 */
function measurePackages(modules, hermesFlags) {
  const temporaryDirectory = fs.mkdtempSync(path.join(tmpdir(), 'meadowlark-'));
  const sourcePath = path.join(temporaryDirectory, 'package.js');
  const bytecodePath = path.join(temporaryDirectory, 'package.hbc');
  try {
    return [...groupCodeByPackage(modules)]
      .map(([packageName, code]) => {
        fs.writeFileSync(sourcePath, code);
        compileBytecode({ sourcePath, bytecodePath, hermesFlags });
        return { packageName, bytecodeBytes: fs.statSync(bytecodePath).size };
      })
      .sort((first, second) => second.bytecodeBytes - first.bytecodeBytes);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

module.exports = { measurePackages };
