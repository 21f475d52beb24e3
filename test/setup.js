import { format } from 'node:util';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

// @react-navigation/stack reads this deprecated API when it is imported.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

// React Native's Jest preset lacks these two globals of the phones.
global.requestIdleCallback = callback => setTimeout(callback);
global.cancelIdleCallback = timeoutId => clearTimeout(timeoutId);

let consoleErrorSpy;

beforeEach(() => {
  global.setTimeZone();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  const [firstCall] = consoleErrorSpy.mock.calls;
  consoleErrorSpy.mockRestore();
  if (firstCall) {
    throw new Error(`console.error was called: ${format(...firstCall)}`);
  }
});
