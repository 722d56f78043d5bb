import { parse } from 'plist';
import { codegenConfig, version } from '../../package.json';
import { palettes } from '../../src/theme';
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

describe('redirects', () => {
  const handlerSource = readProjectText('ios/Tillway/NoRedirectRequestHandler.m');

  test('refuses each redirect in the request handler', () => {
    expect(handlerSource).toMatch(/willPerformHTTPRedirection:[^}]*completionHandler\(nil\);/);
  });

  test('gives the handler priority over the built-in one', () => {
    expect(handlerSource).toMatch(/handlerPriority\s*{\s*return 1;/);
  });

  test('compiles the handler', () => {
    expect(xcodeProject).toContainEqual(
      expect.stringContaining('NoRedirectRequestHandler.m in Sources */,'),
    );
  });

  test('registers the handler with React Native', () => {
    expect(codegenConfig.ios.modulesConformingToProtocol).toEqual({
      RCTURLRequestHandler: ['NoRedirectRequestHandler'],
    });
  });

  test('overrides a method that the installed React Native implements', () => {
    expect(
      readProjectLines('node_modules/react-native/Libraries/Network/RCTHTTPRequestHandler.mm'),
    ).toContain('willPerformHTTPRedirection:(NSHTTPURLResponse *)response');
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

  test('has the launch color of the theme in each appearance', () => {
    const { colors } = JSON.parse(
      readProjectText('ios/Tillway/Images.xcassets/LaunchBackground.colorset/Contents.json'),
    );

    const launchColors = colors.map(({ appearances, color: { components } }) => [
      appearances?.[0].value ?? 'light',
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
    ]);

    expect(launchColors).toEqual([
      ['light', palettes.light.launchBackground],
      ['dark', palettes.dark.launchBackground],
    ]);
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
