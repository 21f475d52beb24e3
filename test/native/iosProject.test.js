import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';
import { version } from '../../package.json';
import { SKY_COLORS } from '../../src/config/colors';
import { FONT_FAMILIES } from '../../src/config/typography';
import {
  getProjectPath,
  readPlist,
  readProjectText,
  readXml,
} from './projectFiles';

const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map(
  family => `${family}.ttf`,
);
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = readPlist('ios/Meadowlark/Info.plist');
const appDelegate = readProjectText('ios/Meadowlark/AppDelegate.swift');
const project = xcode
  .project(getProjectPath('ios/Meadowlark.xcodeproj/project.pbxproj'))
  .parseSync();

function listGroupFilePaths(groupName) {
  const { children, path: groupPath = '' } = project.pbxGroupByName(groupName);
  return children.map(({ value: fileId }) => {
    const filePath = project
      .pbxFileReferenceSection()
      [fileId].path.replaceAll('"', '');
    return getProjectPath(path.join('ios', groupPath, filePath));
  });
}

describe('permissions', () => {
  test('has usage text for only the camera and the foreground location', () => {
    const usageEntries = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('barcodes'),
      NSLocationWhenInUseUsageDescription:
        expect.stringContaining('air quality'),
    });
  });

  test('asks for an approximate location', () => {
    expect(info.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('has only the time-sensitive notification entitlement', () => {
    const entitlementsPath = project.getBuildProperty(
      'CODE_SIGN_ENTITLEMENTS',
      'Release',
    );

    expect(readPlist(`ios/${entitlementsPath}`)).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('privacy', () => {
  test('sets the backup exclusion on the SQLite directory', () => {
    expect(appDelegate).toMatch(
      /func excludeDatabaseFromBackup.*"SQLite".*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  test('sets the backup exclusion first at every launch', () => {
    expect(appDelegate).toMatch(
      /didFinishLaunchingWithOptions[^{]*{\s*excludeDatabaseFromBackup\(\)/,
    );
  });

  test('excludes the AsyncStorage directory from backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Meadowlark/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('launch', () => {
  test('uses the scene delegate of Expo', () => {
    const { UISceneConfigurations: configurations } =
      info.UIApplicationSceneManifest;

    expect(configurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('has "Short of breath?" as its only launcher shortcut', () => {
    expect(info.UIApplicationShortcutItems).toMatchObject([
      { UIApplicationShortcutItemTitle: 'Short of breath?' },
    ]);
  });

  test('starts on the background color of the splash', () => {
    const [scene] = readXml(
      `ios/Meadowlark/${info.UILaunchStoryboardName}.storyboard`,
    ).scenes[0].scene;
    const [{ red, green, blue }] =
      scene.objects[0].viewController[0].view[0].color;
    const channelBytes = Buffer.from(
      [red, green, blue].map(channel => Math.round(channel * 255)),
    );

    expect(`#${channelBytes.toString('hex').toUpperCase()}`).toBe(
      SKY_COLORS.day.gradient[0],
    );
  });
});

describe('Xcode project', () => {
  test.each(['Meadowlark', 'Fonts'])(
    'references only existing files in the %s group',
    groupName => {
      expect(
        listGroupFilePaths(groupName).filter(filePath => !existsSync(filePath)),
      ).toEqual([]);
    },
  );

  test.each([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    fileName => {
      const { files } = project.pbxResourcesBuildPhaseObj(
        project.getFirstTarget().uuid,
      );

      expect(files.map(({ comment }) => comment)).toContain(
        `${fileName} in Resources`,
      );
    },
  );

  test.each([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf'])(
    'registers the font %s',
    fileName => {
      expect(info.UIAppFonts).toContain(fileName);
    },
  );

  test('has an app icon without an alpha channel', () => {
    const iconBytes = readFileSync(
      getProjectPath(
        'ios/Meadowlark/Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );

    expect(iconBytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  test('has the version of package.json', () => {
    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
      version,
    );
  });
});
