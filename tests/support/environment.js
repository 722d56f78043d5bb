const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { JSDOM } = require('jsdom');

/** Adds XMLHttpRequest, the transport on the phone. Without it axios would use fetch. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.dom = new JSDOM('', { url: 'http://127.0.0.1' });
    this.global.XMLHttpRequest = this.dom.window.XMLHttpRequest;
  }

  async teardown() {
    this.dom.window.close();
    await super.teardown();
  }
};
