const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

class XMLHttpRequest extends NodeXMLHttpRequest {
  // xhr2 logs a warning when the body of a GET request is ''.
  send(body) {
    super.send(body || undefined);
  }
}

/** The React Native environment, with Node's networking kept aside for setup.js. The preset replaces it with stubs. */
module.exports = class NetworkedEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = { fetch, XMLHttpRequest };
  }
};
