const { TestEnvironment } = require('jest-environment-node');
const { JSDOM } = require('jsdom');

/** Adds XMLHttpRequest, the transport on the phone. Without it axios would use fetch. */
module.exports = class extends TestEnvironment {
  // As in React Native's own environment, which is built on Jest 29.
  customExportConditions = ['require', 'react-native'];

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
