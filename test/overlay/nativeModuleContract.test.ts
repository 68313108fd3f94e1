import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OVERLAY_COMPONENT_NAME, OVERLAY_TASK_KEY } from '../../src/services/OverlayService';

// The Android layer cannot be compiled without the SDK, so these tests compare source text.
const MODULE_DIRECTORY = 'modules/overlay/android/src/main';
const REACT_DIRECTORY = 'node_modules/react-native/ReactAndroid/src/main/java';
const EXPO_DIRECTORY = 'node_modules/expo-modules-core/android/src/main/java';

function readText(...segments) {
  return readFileSync(path.join(...segments), 'utf8');
}

function readSources(directory, isRecursive = false) {
  const names = readdirSync(directory, { recursive: isRecursive }).filter((name) =>
    /\.(kt|java)$/.test(name),
  );
  return names.map((name) => readText(directory, name)).join('\n');
}

function findAll(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

function getBlock(text, startPattern, endText) {
  const startIndex = text.search(startPattern);
  return text.slice(startIndex, text.indexOf(endText, startIndex));
}

const kotlinSource = readSources(MODULE_DIRECTORY, true);
const typeScriptSource = readText('src/services/OverlayService.ts');

function getInterface(name) {
  return getBlock(typeScriptSource, new RegExp(`interface ${name}\\b`), '\n}');
}

function countParameters(parameterList = '') {
  return parameterList.split(':').length - 1;
}

describe('TypeScript and Kotlin agree on', () => {
  test('function names and parameter counts', () => {
    const kotlinFunctions = [...kotlinSource.matchAll(/Function(?:<.*>)?\("(\w+)"\) \{(.*->)?/g)];
    const typeScriptFunctions = [
      ...getInterface('OverlayService').matchAll(/^ {2}(\w+)\((.*)\):/gm),
    ];
    const toSignatures = (matches) =>
      matches.map(([, name, parameters]) => `${name}/${countParameters(parameters)}`).sort();

    expect(toSignatures(kotlinFunctions)).toEqual(toSignatures(typeScriptFunctions));
  });

  test.each([
    ['WindowSpecRecord', ['WindowSpec', 'WindowBounds']],
    ['NotificationLabelsRecord', ['NotificationLabels']],
  ])('the fields of %s', (recordName, interfaceNames) => {
    const record = getBlock(kotlinSource, new RegExp(`data class ${recordName}`), ') : Record');

    expect(findAll(record, /@Field val (\w+)/g)).toEqual(
      findAll(interfaceNames.map(getInterface).join(''), /^ {2}(\w+):/gm),
    );
  });

  test('event names', () => {
    const eventNames = findAll(getInterface('OverlayEvents'), /^ {2}(on\w+):/gm);

    expect(findAll(getBlock(kotlinSource, /Events\(/, ')'), /"(\w+)"/g)).toEqual(eventNames);
    expect(findAll(kotlinSource, /(?:sendEvent|invoke)\(\s*"(\w+)"/g)).toEqual(eventNames);
  });

  test('stop reasons', () => {
    const reasons = findAll(getBlock(typeScriptSource, /reason:/, ';'), /'(\w+)'/g);

    expect(findAll(kotlinSource, /stopOverlay\("(\w+)"\)/g)).toEqual(reasons);
  });

  test('error codes', () => {
    expect(findAll(kotlinSource, /(ERR_\w+)/g)).toEqual(findAll(typeScriptSource, /(ERR_\w+)/g));
  });

  test('the component name', () => {
    expect(findAll(kotlinSource, /COMPONENT_NAME = "(\w+)"/g)).toEqual([OVERLAY_COMPONENT_NAME]);
  });

  test('the headless task key', () => {
    expect(findAll(kotlinSource, /TASK_KEY = "(\w+)"/g)).toEqual([OVERLAY_TASK_KEY]);
  });
});

describe('Kotlin imports', () => {
  test.each(
    findAll(kotlinSource, /^import ((?:com\.facebook\.react|expo\.modules\.kotlin)\.[\w.]+)/gm),
  )('%s is a public declaration', (qualifiedName) => {
    const segments = qualifiedName.split('.');
    const name = segments.pop();
    const packageSource = readSources(
      path.join(segments[0] === 'com' ? REACT_DIRECTORY : EXPO_DIRECTORY, ...segments),
    );
    const modifiers = '(?:(?:public|open|abstract|annotation|enum|inline|final) )*';

    expect(packageSource).toMatch(
      new RegExp(`^${modifiers}(?:class|interface|object|fun) (?:Module\\.)?${name}\\b`, 'm'),
    );
  });

  test('every android import has its API level in the docs', () => {
    const docs = readText('docs/overlay.md');
    const classNames = findAll(kotlinSource, /^import android\.[a-z.]+\.([A-Z]\w+)/gm);

    expect(classNames.filter((name) => !docs.includes(`\`${name}\``))).toEqual([]);
  });
});

describe('React Native facts that ReactFrameDriver relies on', () => {
  test.each([
    ['fabric/FabricUIManager.java', 'mDispatchUIFrameCallback.resume()'],
    ['uimanager/events/FabricEventDispatcher.kt', 'scheduleDispatchOfBatchedEvents()'],
    ['animated/NativeAnimatedModule.kt', 'enqueueFrameCallback()'],
  ])(
    '%s is a lifecycle listener that posts its frame callback on resume',
    (filePath, resumeCall) => {
      const source = readText(REACT_DIRECTORY, 'com/facebook/react', filePath);

      expect(getBlock(source, /^(public|internal) class /m, '{')).toContain(
        'LifecycleEventListener',
      );
      expect(getBlock(source, /(fun|void) onHostResume\(\)/, '}')).toContain(resumeCall);
    },
  );

  test('the C++ driver of Animated is off', () => {
    const defaults = readText(
      REACT_DIRECTORY,
      'com/facebook/react/internal/featureflags/ReactNativeFeatureFlagsDefaults.kt',
    );

    expect(defaults).toContain('cxxNativeAnimatedEnabled(): Boolean = false');
  });

  test('JS timers run while a headless task is active', () => {
    const timerManager = readText(
      REACT_DIRECTORY,
      'com/facebook/react/modules/core/JavaTimerManager.kt',
    );

    expect(timerManager).toContain('isPaused.get() && !isRunningTasks.get()');
  });

  test('React Native is pinned to an exact version', () => {
    expect(JSON.parse(readText('package.json')).dependencies['react-native']).toMatch(
      /^\d+\.\d+\.\d+$/,
    );
  });
});

test('the module creates no controller, and so no window context, at start-up', () => {
  expect(kotlinSource).not.toMatch(/\bOnCreate\b/);
});

describe('the module manifest', () => {
  const manifest = readText(MODULE_DIRECTORY, 'AndroidManifest.xml');

  test('requests only the permissions of the overlay', () => {
    expect(findAll(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'POST_NOTIFICATIONS',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('declares a private special-use service with its subtype', () => {
    expect(manifest).toMatch(
      /exported="false"\s+android:foregroundServiceType="specialUse"[^]*PROPERTY_SPECIAL_USE_FGS_SUBTYPE/,
    );
  });
});
