import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const BUILD_TIMEOUT_MS = 600_000;
const MAX_BYTECODE_BYTES = 12_000_000;
const BUNDLE_DIRECTORY = 'build/android/_expo/static/js/android';
const PREBUILD_DIRECTORY = 'build/prebuild';

function runCommand(command, cwd = '.') {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_BACKEND_URL: 'https://backend.runeside.example',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@runeside.example',
  };
  const [program, ...commandArguments] = command.split(' ');
  return execFileSync(program, commandArguments, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

describe('the release bundle', () => {
  let bytecodePath;
  let sourcePaths;

  beforeAll(() => {
    runCommand('npm run export:android');
    bytecodePath = path.join(
      BUNDLE_DIRECTORY,
      readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc')),
    );
    sourcePaths = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')).sources;
  }, BUILD_TIMEOUT_MS);

  test('contains the window root', () => {
    expect(sourcePaths).toContainEqual(expect.stringContaining('src/overlay/OverlayWindowRoot'));
  });

  test('contains no development code', () => {
    expect(
      sourcePaths.filter((source) => /^\/?(dev|test|e2e|server)\/|react-native-web\//.test(source)),
    ).toEqual([]);
  });

  test('imports icons one by one', () => {
    expect(sourcePaths.filter((source) => source.includes('@iconify-icons/')).length).toBeLessThan(
      250,
    );
  });

  test('imports only the four font weights in use', () => {
    expect(
      sourcePaths.filter((source) =>
        /@expo-google-fonts\/(alegreya|source-sans-3)\/.*index\.js$/.test(source),
      ),
    ).toHaveLength(4);
  });

  test('has at most 12 MB of bytecode', () => {
    expect(statSync(bytecodePath).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});

describe('the generated Android project', () => {
  let manifest;

  beforeAll(() => {
    // Prebuild rewrites package.json and the android directory, so it runs on a copy.
    rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
    mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
    for (const source of ['package.json', 'app.json', 'src/generated/brand']) {
      cpSync(source, path.join(PREBUILD_DIRECTORY, source), { recursive: true });
    }
    runCommand('npx expo prebuild --platform android --no-install', PREBUILD_DIRECTORY);
    manifest = readFileSync(
      path.join(PREBUILD_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
      'utf8',
    );
  }, BUILD_TIMEOUT_MS);

  test('links the overlay module', () => {
    expect(runCommand('npx expo-modules-autolinking resolve --platform android --json')).toContain(
      'expo.modules.overlay.OverlayModule',
    );
  });

  test('gives the application an AppCompat theme, which text inputs in a window need', () => {
    const styles = readFileSync(
      path.join(PREBUILD_DIRECTORY, 'android/app/src/main/res/values/styles.xml'),
      'utf8',
    );

    expect(manifest).toMatch(/<application [^>]*android:theme="@style\/AppTheme"/);
    expect(styles).toMatch(/name="AppTheme" parent="Theme\.AppCompat/);
  });

  test('keeps back as a key event', () => {
    expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
  });

  test('requests only the permissions that the app uses', () => {
    const permissions = [
      ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
    ];

    expect(permissions.map(([, name]) => name).sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ]);
  });
});
