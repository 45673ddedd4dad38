const { Agent } = require('node:http');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

const WHOLE_APP_TEST_PATH = /__tests__\/acceptance\/|production-entry\.test/;

class XMLHttpRequest extends NodeXMLHttpRequest {
  // The emulator closes each connection after its response. A request on a
  // reused socket fails, and Firestore then backs off for several seconds.
  nodejsHttpAgent = new Agent({ keepAlive: false });

  // xhr2 logs a warning when the body of a GET request is ''.
  send(body) {
    super.send(body || undefined);
  }
}

// A long render can outlast a server's keep-alive timeout, and the next request would use the closed socket.
function fetchWithoutKeepAlive(url, options) {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}

/** The React Native environment, with Node's networking kept aside for setup.js. The preset replaces it with stubs. */
module.exports = class NetworkedEnvironment extends ReactNativeEnvironment {
  timers = [];
  isTornDown = false;

  constructor(config, context) {
    super(config, context);
    // These tests unmount the app themselves. The library's asynchronous
    // cleanup makes React warn about each animation frame that it overlaps.
    if (WHOLE_APP_TEST_PATH.test(context.testPath)) {
      this.global.process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
    }
    Object.assign(this.global, {
      nodeNetworking: { fetch: fetchWithoutKeepAlive, XMLHttpRequest },
      setTimeout: this.trackTimers(setTimeout),
      setInterval: this.trackTimers(setInterval),
    });
  }

  trackTimers(createTimer) {
    return (...args) => {
      const timer = createTimer(...args);
      this.timers.push(timer);
      // A response that arrives after teardown can start one.
      if (this.isTornDown) clearTimeout(timer);
      return timer;
    };
  }

  // These would keep Jest running: Firestore's 45-second request timeout,
  // React Query's 5-minute garbage collection and Sentry's cleanup interval.
  teardown() {
    this.isTornDown = true;
    this.timers.forEach(timer => clearTimeout(timer));
    return super.teardown();
  }
};
