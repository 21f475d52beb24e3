import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MAIN_SCREENS, ONBOARDING_SCREENS } from '../routes';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const ROUTE_NAME_PATTERN =
  /(?:(?:navigate|popTo|push|createLinkHandler)\(\s*'|routeName=")([A-Z]\w+)['"]/g;

test('every route name in the source is registered', () => {
  const registeredNames = [
    'Tabs',
    ...Object.keys({ ...MAIN_SCREENS, ...ONBOARDING_SCREENS }),
  ];
  const usedNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(
        ROUTE_NAME_PATTERN,
      ),
    ])
    .map(([, routeName]) => routeName);
  expect(usedNames).toContain('GetHelp');
  expect(
    usedNames.filter(routeName => !registeredNames.includes(routeName)),
  ).toEqual([]);
});
