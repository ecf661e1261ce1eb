const { TestEnvironment } = require('jest-environment-node');

/** Runs one test file in Europe/Berlin. A test cannot set `TZ`: its `process.env` is a copy. */
module.exports = class BerlinTimeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = 'Europe/Berlin';
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
