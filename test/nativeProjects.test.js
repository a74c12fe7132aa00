import {readFileSync, readdirSync} from 'node:fs';
import plist from 'plist';

const read = path => readFileSync(path, 'utf8');
const found = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const xcodeProject = read('ios/Tallyward.xcodeproj/project.pbxproj');
const info = plist.parse(read('ios/Tallyward/Info.plist'));

test('iOS starts React Native in the window of its one scene', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    },
  });
  expect(read('ios/Tallyward/SceneDelegate.swift')).toMatch(
    /class SceneDelegate.*UIWindow\(windowScene:.*appDelegate\.window = window.*startReactNative/s,
  );
  const appDelegate = read('ios/Tallyward/AppDelegate.swift');
  expect(appDelegate).toContain('var window: UIWindow?');
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
});

test.each(readdirSync('ios/Tallyward').filter(name => name.endsWith('.swift')))(
  'Xcode compiles %s',
  name => {
    const idOfEntryWith = setting =>
      xcodeProject.match(new RegExp(`^\\t+(\\w{24}) .*${setting}`, 'm'))[1];
    const file = idOfEntryWith(`path = Tallyward/${name};`);
    const [sources] = found(
      xcodeProject,
      /isa = PBXSourcesBuildPhase;([^}]*)/g,
    );
    expect(sources).toContain(idOfEntryWith(`fileRef = ${file}`));
  },
);

test('every pod target is raised to the app’s oldest iOS', () => {
  const podfile = read('ios/Podfile');
  expect(
    new Set(found(xcodeProject, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g)),
  ).toEqual(new Set(found(podfile, /^oldest_ios = '(.+)'/gm)));
  expect(podfile).toMatch(
    /react_native_post_install.*pods_project\.targets.*'IPHONEOS_DEPLOYMENT_TARGET'\] = oldest_ios/s,
  );
});

test('both projects have one build number', () => {
  const [code] = found(read('android/app/build.gradle'), /versionCode (\d+)/g);
  expect(found(xcodeProject, /CURRENT_PROJECT_VERSION = (\d+)/g)).toEqual([
    code,
    code,
  ]);
});

describe('as the privacy policy says,', () => {
  test('iOS asks only for the camera, declares what is sent, and tracks nobody', () => {
    const privacy = plist.parse(read('ios/Tallyward/PrivacyInfo.xcprivacy'));
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSCameraUsageDescription']);
    expect(privacy).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'SearchHistory',
        'DeviceID',
        'ProductInteraction',
        'PerformanceData',
        'OtherDiagnosticData',
      ].map(kind => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    });
  });

  test('Android has only the network, camera and vibration, and no cloud backup', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(
      found(manifest, /permission\.(\w+)"(?! tools:node="remove")/g),
    ).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE', 'CAMERA', 'VIBRATE']);
    expect(manifest).toContain('android:allowBackup="false"');
  });
});
