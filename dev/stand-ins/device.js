// Browser stand-ins for the phone's smaller services.

export const secureStore = {
  getItem: async name => localStorage.getItem(name),
  setItem: async (name, value) => localStorage.setItem(name, value),
  removeItem: async name => localStorage.removeItem(name),
};

export const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};

function saveToDownloads(href, download) {
  Object.assign(document.createElement('a'), { href, download }).click();
}

export const sharing = {
  shareFile: async ({ uri, fileName }) => saveToDownloads(uri, fileName),
  shareText: async text =>
    saveToDownloads(
      `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
      'Message.txt',
    ),
};

export const biometrics = {
  isEnrolled: async () => true,
  authenticate: async () =>
    window.confirm('Pass the face or fingerprint check?'),
};

export const haptics = { playSelection() {}, playSuccess() {}, playError() {} };

export const screenPrivacy = { async enable() {}, async disable() {} };

export const splashScreen = { hide() {} };

export const diagnostics = {
  start() {},
  stop() {},
  reportError: error => console.error(error),
};
