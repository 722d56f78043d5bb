const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { JSDOM } = require('jsdom');

// Jest kills a worker that is still alive 500 ms after its last file, and Node can take longer to
// free a large heap. `beforeExit` needs an empty event loop, so a leaked handle is still reported.
if (process.send) {
  process.once('beforeExit', () => process.exit());
}

/** Adds XMLHttpRequest, the transport on the phone. Without it axios would use fetch. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.dom = new JSDOM('', { url: 'http://127.0.0.1' });
    this.global.XMLHttpRequest = this.dom.window.XMLHttpRequest;

    this.timerRefs = [];
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timerRefs.push(new WeakRef(timer));
      return timer;
    };
  }

  async teardown() {
    // Closing drops pending requests without an event, so their timeouts would keep Jest running.
    this.dom.window.close();
    this.timerRefs.forEach(timerRef => clearTimeout(timerRef.deref()));
    await super.teardown();
  }
};
