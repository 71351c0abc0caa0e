const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only the environment can change the process time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
