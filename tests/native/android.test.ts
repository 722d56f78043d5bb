import { XMLParser } from 'fast-xml-parser';
import { version } from '../../package.json';
import { palettes } from '../../src/theme';
import { listFileNames, readProjectBytes, readProjectLines, readProjectText } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const TELEMETRY_PACKAGE = 'com.google.android.datatransport.runtime';

function parseXmlFile(filePath: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readProjectText(`${MAIN_DIRECTORY}/${filePath}`));
}

const { manifest } = parseXmlFile('AndroidManifest.xml');
const { application } = manifest;
const networkConfig = parseXmlFile('res/xml/network_security_config.xml')[
  'network-security-config'
];
const buildScript = readProjectLines('android/app/build.gradle');
const gradleProperties = readProjectLines('android/gradle.properties');

describe('data stays in the store', () => {
  test('bundles the barcode model instead of downloading it', () => {
    expect(gradleProperties).toContain('VisionCamera_enableCodeScanner=true');
  });

  test.each([
    ['service', 'backends.TransportBackendDiscovery'],
    ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
  ])('removes the ML Kit telemetry %s %s', (elementName, className) => {
    expect([application[elementName]].flat()).toContainEqual({
      'android:name': `${TELEMETRY_PACKAGE}.${className}`,
      'tools:node': 'remove',
    });
  });

  test('excludes the Play install referrer', () => {
    expect(buildScript).toContain('exclude group: "com.android.installreferrer"');
  });

  test('follows no HTTP redirects', () => {
    expect(readProjectLines(`${MAIN_DIRECTORY}/java/com/tillway/MainApplication.kt`)).toContain(
      'OkHttpClientProvider.createClientBuilder().followRedirects(false).build()',
    );
  });

  test('opts out of backups', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', ruleName => {
    const rules = parseXmlFile('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

    const domains = rules[ruleName].exclude.map(exclusion => exclusion.domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('device capabilities', () => {
  test('applies the network security config', () => {
    expect(application['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  });

  test('allows HTTP in release builds', () => {
    expect(networkConfig['base-config'].cleartextTrafficPermitted).toBe('true');
  });

  test('trusts a CA that the store installed, for HTTPS', () => {
    expect(networkConfig['base-config']['trust-anchors'].certificates).toMatchObject([
      { src: 'system' },
      { src: 'user' },
    ]);
  });

  test('raises the storage limit for large catalogs', () => {
    expect(gradleProperties).toContain('AsyncStorage_db_size_in_MB=256');
  });

  test('declares only the network and camera permissions', () => {
    expect(manifest['uses-permission']).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.CAMERA' },
    ]);
  });

  test('installs on a device without a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      'android:name': 'android.hardware.camera',
      'android:required': 'false',
    });
  });

  test('keeps the activity when the device rotates or a scanner connects', () => {
    expect(application.activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'keyboard', 'navigation']),
    );
  });

  test('allows every orientation', () => {
    expect(application.activity).not.toHaveProperty('android:screenOrientation');
  });

  test('resizes the window for the soft keyboard', () => {
    expect(application.activity['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test('draws edge to edge on every Android version', () => {
    expect(gradleProperties).toContain('edgeToEdgeEnabled=true');
  });

  test('installs the fragment factory of react-native-screens', () => {
    expect(readProjectLines(`${MAIN_DIRECTORY}/java/com/tillway/MainActivity.kt`)).toContain(
      'supportFragmentManager.fragmentFactory = RNScreensFragmentFactory()',
    );
  });
});

describe('appearance', () => {
  test('uses a theme that follows night mode', () => {
    const { style } = parseXmlFile('res/values/styles.xml').resources;

    expect(style.parent).toBe('Theme.AppCompat.DayNight.NoActionBar');
  });

  test('leaves night mode to the system and to Settings', () => {
    expect(readProjectText(`${MAIN_DIRECTORY}/java/com/tillway/MainApplication.kt`)).not.toContain(
      'setDefaultNightMode',
    );
  });

  test('restyles the navigation bar when night mode changes', () => {
    expect(readProjectLines(`${MAIN_DIRECTORY}/java/com/tillway/MainActivity.kt`)).toContain(
      'systemBars.isAppearanceLightNavigationBars = nightMode != Configuration.UI_MODE_NIGHT_YES',
    );
  });

  test.each([
    ['values', palettes.light],
    ['values-night', palettes.dark],
  ])('has the cursor and launch colors of the theme in %s', (directory, colors) => {
    expect(parseXmlFile(`res/${directory}/colors.xml`).resources.color).toEqual(
      expect.arrayContaining([
        { name: 'accent', '#text': colors.accentText },
        { name: 'launch_background', '#text': colors.launchBackground },
      ]),
    );
  });
});

describe('packaging', () => {
  test('includes the assets directory, which holds the fonts', () => {
    expect(buildScript).toContain('main.assets.srcDir "../../assets"');
  });

  test.each(listFileNames('assets/sounds', '.wav'))('has a current copy of %s', fileName => {
    const copy = readProjectBytes(`${MAIN_DIRECTORY}/res/raw/${fileName}`);

    expect(copy.equals(readProjectBytes(`assets/sounds/${fileName}`))).toBe(true);
  });

  test('signs each build type with its own key', () => {
    expect(buildScript.filter(line => line.startsWith('signingConfig '))).toEqual([
      'signingConfig signingConfigs.debug',
      "signingConfig signingConfigs.findByName('release')",
    ]);
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });
});
