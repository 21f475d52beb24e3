import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { packages as lockedPackages } from '../../package-lock.json';
import { version } from '../../package.json';
import { SKY_COLORS } from '../../src/config/colors';
import { getProjectPath, readProjectText, readXml } from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const manifest = readXml(MANIFEST_PATH);
const [application] = manifest.application;
const buildScript = readProjectText('android/app/build.gradle');
const resourcePaths = readdirSync(getProjectPath(RESOURCE_DIRECTORY), {
  recursive: true,
})
  .filter(resourcePath => path.extname(resourcePath))
  .map(resourcePath => path.join(RESOURCE_DIRECTORY, resourcePath));

const isRemoved = element => element['tools:node'] === 'remove';
const listNames = elements => elements.map(element => element['android:name']);

function listLibraryPermissions() {
  return Object.keys(lockedPackages)
    .map(directory => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(getProjectPath(manifestPath)))
    .flatMap(manifestPath =>
      listNames(readXml(manifestPath)['uses-permission'] ?? []),
    );
}

/** Returns '@mipmap/ic_launcher' for 'res/mipmap-hdpi/ic_launcher.webp'. */
function getResourceReference(resourcePath) {
  const { dir: directory, name } = path.parse(resourcePath);
  return `@${path.basename(directory).split('-')[0]}/${name}`;
}

describe('permissions', () => {
  test('requests only the permissions that the app uses', () => {
    const requestedPermissions = manifest['uses-permission'].filter(
      element => !isRemoved(element),
    );

    expect(listNames(requestedPermissions).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('requests or removes every permission in the manifest of an npm package', () => {
    expect(listNames(manifest['uses-permission'])).toEqual(
      expect.arrayContaining(listLibraryPermissions()),
    );
  });

  test('can query the browser, the dialer and the speech engine', () => {
    const queryTargets = manifest.queries[0].intent.map(
      ({ data, action }) => data?.[0]['android:scheme'] ?? listNames(action)[0],
    );

    expect(queryTargets).toEqual([
      'https',
      'tel',
      'android.intent.action.TTS_SERVICE',
    ]);
  });
});

describe('privacy', () => {
  test('turns off system backup', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    section => {
      const [rules] = readXml(
        `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      )[section];

      expect(rules.exclude).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({ domain, path: '.' }),
          ),
        ),
      );
    },
  );

  test('removes the metrics transport of ML Kit', () => {
    const components = [...application.service, ...application.receiver];

    expect(listNames(components.filter(isRemoved))).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('bundles the barcode model', () => {
    expect(readProjectText('android/gradle.properties')).toMatch(
      /^VisionCamera_enableCodeScanner=true$/m,
    );
  });
});

describe('launcher shortcut', () => {
  test('targets the forwarding activity in the application package', () => {
    const [{ intent }] = readXml(
      `${RESOURCE_DIRECTORY}/xml/shortcuts.xml`,
    ).shortcut;
    const [, applicationId] = buildScript.match(/applicationId '(.+)'/);
    const [, namespace] = buildScript.match(/namespace '(.+)'/);

    expect(intent[0]).toMatchObject({
      'android:targetPackage': applicationId,
      'android:targetClass': `${namespace}.RescueShortcutActivity`,
    });
  });

  test('runs the forwarding activity in its own task', () => {
    expect(application.activity).toContainEqual(
      expect.objectContaining({
        'android:name': '.RescueShortcutActivity',
        'android:taskAffinity': '',
      }),
    );
  });
});

describe('resources', () => {
  test('has a file for every image and XML resource reference', () => {
    const references = [MANIFEST_PATH, ...resourcePaths]
      .filter(filePath => filePath.endsWith('.xml'))
      .flatMap(
        filePath =>
          readProjectText(filePath).match(/@(drawable|mipmap|xml)\/\w+/g) ?? [],
      );
    // AppCompat supplies the resources whose names start with abc_.
    const ownReferences = references.filter(
      reference => !reference.includes('/abc_'),
    );

    expect(resourcePaths.map(getResourceReference)).toEqual(
      expect.arrayContaining(ownReferences),
    );
  });

  test('starts on the background color of the splash', () => {
    expect(
      readXml(`${RESOURCE_DIRECTORY}/values/colors.xml`).color,
    ).toContainEqual({
      name: 'launch_background',
      '#text': SKY_COLORS.day.gradient[0],
    });
  });
});

describe('release build', () => {
  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test('is never signed with the debug key', () => {
    expect(buildScript).not.toContain('signingConfigs.debug');
  });
});
