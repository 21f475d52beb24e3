import {
  groupCodeByPackage,
  listDevelopmentPaths,
  listModules,
} from '../bundleModules';

const createModules = filePaths =>
  filePaths.map(filePath => ({ filePath, code: 'code;' }));

describe('listModules', () => {
  const source = 'polyfill;\n__d(function first);\n__d(function second);';

  test('pairs each module with its path, without the polyfills', () => {
    const sourceMap = {
      sources: ['__prelude__', '/index.js', '\\src\\App.js'],
    };

    expect(listModules({ source, sourceMap })).toEqual([
      { filePath: '/index.js', code: '__d(function first);\n' },
      { filePath: '/src/App.js', code: '__d(function second);' },
    ]);
  });

  test('throws when the source map does not match the bundle', () => {
    const sourceMap = { sources: ['__prelude__', '/index.js'] };

    expect(() => listModules({ source, sourceMap })).toThrow(
      'filePath=__prelude__',
    );
  });
});

describe('listDevelopmentPaths', () => {
  test.each([
    '/dev/sampleData/index.js',
    '/test/fakes/createFakeClock.js',
    '/src/domain/__tests__/factories.js',
  ])('reports %s', filePath => {
    expect(listDevelopmentPaths(createModules([filePath]))).toEqual([filePath]);
  });

  test.each(['/src/App.js', '/node_modules/library/dev/index.js'])(
    'accepts %s',
    filePath => {
      expect(listDevelopmentPaths(createModules([filePath]))).toEqual([]);
    },
  );
});

test('groupCodeByPackage groups modules by their innermost package', () => {
  const modules = createModules([
    '/index.js',
    '/src/App.js',
    '/node_modules/@scope/outer/index.js',
    '/node_modules/@scope/outer/node_modules/inner/index.js',
  ]);

  expect(Object.fromEntries(groupCodeByPackage(modules))).toEqual({
    '(app)': 'code;code;',
    '@scope/outer': 'code;',
    inner: 'code;',
  });
});
