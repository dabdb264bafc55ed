const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test sees only a copy of `process.env`, so the time zone has to be set from out here. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (zone) => (process.env.TZ = zone);
  }
};
