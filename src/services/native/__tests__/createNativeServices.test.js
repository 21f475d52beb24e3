import { readdirSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  getProjectPath,
  readProjectText,
} from '../../../../test/native/projectFiles';
import { createNativeServices } from '../createNativeServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{}] }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-speech', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

/** Lists the names that follow a blank line inside an object literal of `source`. */
function listTestOnlyNames(source) {
  const names = [];
  traverse(parseSync(source, { filename: 'fake.js' }), {
    ObjectExpression({ node: { properties } }) {
      const lastContractIndex = properties.findIndex(({ end }) =>
        /^,\r?\n\r?\n/.test(source.slice(end)),
      );
      if (lastContractIndex !== -1) {
        names.push(
          ...properties.slice(lastContractIndex + 1).map(({ key }) => key.name),
        );
      }
    },
  });
  return names;
}

const testOnlyNames = readdirSync(getProjectPath('test/fakes'))
  .filter(fileName => fileName.endsWith('.js'))
  .flatMap(fileName =>
    listTestOnlyNames(readProjectText(`test/fakes/${fileName}`)),
  );

function getContractTypes(service) {
  return Object.fromEntries(
    Object.entries(service)
      .filter(([name]) => !testOnlyNames.includes(name))
      .map(([name, member]) => [
        name,
        typeof member === 'function' ? 'function' : 'value',
      ]),
  );
}

const nativeServices = createNativeServices({
  onBackgroundReminderEvent: jest.fn(),
});
const fakeServices = createFakeServices({ now: 0 });

test('has the same services as the fakes', () => {
  expect(getContractTypes(nativeServices)).toEqual(
    getContractTypes(fakeServices),
  );
});

test.each(Object.keys(nativeServices))(
  '%s has the same members as its fake',
  serviceName => {
    expect(getContractTypes(nativeServices[serviceName])).toEqual(
      getContractTypes(fakeServices[serviceName]),
    );
  },
);
