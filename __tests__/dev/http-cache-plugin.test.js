import { execFileSync } from 'node:child_process';
import withHttpCacheDisabled from '../../plugins/with-http-cache-disabled.js';

/** Runs one of the plugin's mods on a file of the installed Expo's native project template. */
async function applyMod(platform, modName, templatePath) {
  const contents = execFileSync(
    'tar',
    ['-xzOf', 'node_modules/expo/template.tgz', `package/${templatePath}`],
    { encoding: 'utf8' },
  );
  const config = withHttpCacheDisabled({ name: 'Attesta' });
  const { modResults } = await config.mods[platform][modName]({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test('iOS replaces the shared URL cache before React Native starts', async () => {
  const source = await applyMod(
    'ios',
    'appDelegate',
    'ios/HelloWorld/AppDelegate.swift',
  );

  expect(source).toMatch(/diskCapacity: 0.*factory\.startReactNative/s);
});

test('Android replaces the HTTP client before React Native loads', async () => {
  const source = await applyMod(
    'android',
    'mainApplication',
    'android/app/src/main/java/com/helloworld/MainApplication.kt',
  );

  expect(source).toMatch(/setOkHttpClientFactory.*loadReactNative\(this\)/s);
});
