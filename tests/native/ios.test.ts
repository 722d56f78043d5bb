import { parse } from 'plist';
import { version } from '../../package.json';
import { listFileNames, readProjectLines, readProjectText } from './projectFiles';

const infoPlist = parse(readProjectText('ios/Tillway/Info.plist'));
const xcodeProject = readProjectLines('ios/Tillway.xcodeproj/project.pbxproj');
const fontFileNames = listFileNames('assets/fonts', '.ttf');

describe('data stays in the store', () => {
  test('allows HTTP on the local network only', () => {
    const allowHttp = { NSExceptionAllowsInsecureHTTPLoads: true };

    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        '10.0.0.0/8': allowHttp,
        '172.16.0.0/12': allowHttp,
        '192.168.0.0/16': allowHttp,
      },
    });
  });

  test('keeps requests off mobile data', () => {
    expect(infoPlist.ReactNetworkForceWifiOnly).toBe(true);
  });

  test('builds the camera library without location access', () => {
    expect(readProjectLines('ios/Podfile')).toContain('$VCEnableLocation = false');
  });

  test('declares no tracking and no data collection', () => {
    expect(parse(readProjectText('ios/Tillway/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('device capabilities', () => {
  test('asks only for the camera and the local network, each with a reason', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scan barcodes'),
      NSLocalNetworkUsageDescription: expect.stringContaining('receipt printer'),
    });
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists every orientation in %s',
    key => {
      expect(infoPlist[key]).toEqual([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationPortraitUpsideDown',
      ]);
    },
  );

  test('declares a single window scene, without which iOS 27 does not launch the app', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  test('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBeUndefined();
  });

  test('plays scan sounds with the silent switch on, mixed with other audio', () => {
    expect(readProjectLines('ios/Tillway/AppDelegate.swift')).toContain(
      'try? AVAudioSession.sharedInstance().setCategory(.playback, options: .mixWithOthers)',
    );
  });
});

describe('packaging', () => {
  test('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
  });

  test.each([...fontFileNames, ...listFileNames('assets/sounds', '.wav'), 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app bundle',
    fileName => {
      expect(xcodeProject).toContainEqual(expect.stringContaining(`${fileName} in Resources */,`));
    },
  );

  test('has the version of package.json in both build configurations', () => {
    expect(xcodeProject.filter(line => line.startsWith('MARKETING_VERSION'))).toEqual([
      `MARKETING_VERSION = ${version};`,
      `MARKETING_VERSION = ${version};`,
    ]);
  });
});
