const {
  CodeGenerator,
  withAppDelegate,
  withMainApplication,
} = require('expo/config-plugins');

// The first statement of each list deletes what an earlier build cached.
const IOS_STATEMENTS = [
  'URLCache.shared.removeAllCachedResponses()',
  'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
];

// Without a Context argument, `createClientBuilder` adds no cache.
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const ANDROID_STATEMENTS = [
  'cacheDir.resolve("http-cache").deleteRecursively()',
  `${PROVIDER}.setOkHttpClientFactory { ${PROVIDER}.createClientBuilder().build() }`,
];

/** Returns a mod that inserts `statements` above the line that matches `anchor`, and throws when no line does. */
function createInsertionMod(anchor, statements) {
  return config => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: statements.map(statement => `    ${statement}`).join('\n'),
      tag: 'http-cache-disabled',
      comment: '//',
      anchor,
      offset: 0,
    }).contents;
    return config;
  };
}

/**
 * Turns off the HTTP disk cache behind `fetch` and XMLHttpRequest. By default, iOS and
 * Android store a response that lacks `no-store` in plain text, and keep it after sign-out.
 */
module.exports = function withHttpCacheDisabled(config) {
  const iosMod = createInsertionMod(
    /let delegate = ReactNativeDelegate/,
    IOS_STATEMENTS,
  );
  const androidMod = createInsertionMod(
    /loadReactNative\(this\)/,
    ANDROID_STATEMENTS,
  );
  return withMainApplication(withAppDelegate(config, iosMod), androidMod);
};
