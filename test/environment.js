const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `global.setTimeZone`. Inside Jest's sandbox, assigning to process.env.TZ has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = 'America/New_York') => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
