import {spawnSync} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';

const readText = (path: string) => readFileSync(path, 'utf8');
const INFO_PLIST = readText('ios/Vegmeter/Info.plist');
const FONT_FILE_NAMES = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

test.each(FONT_FILE_NAMES)('the iOS app bundles and registers %s', fileName => {
  expect(readText('ios/Vegmeter.xcodeproj/project.pbxproj')).toContain(
    `${fileName} in Resources */,`,
  );
  expect(INFO_PLIST).toContain(`<string>${fileName}</string>`);
});

test.each(['en', 'nb'])(
  'every iOS permission text exists in %s',
  languageCode => {
    const keyPattern = /NS\w+UsageDescription\b/g;

    const strings = readText(
      `ios/Vegmeter/${languageCode}.lproj/InfoPlist.strings`,
    );

    expect(strings.match(keyPattern)).toEqual(INFO_PLIST.match(keyPattern));
  },
);

test.each([
  ['https://vegmeter.test', 'licence', 0],
  ['http://vegmeter.test', 'licence', 1],
  ['https://vegmeter.test', '', 1],
])(
  'the iOS release check of %s with licence %j exits with %i',
  (url, licence, expectedStatus) => {
    const {status} = spawnSync('/bin/sh', ['ios/apply-build-settings.sh'], {
      env: {
        ...process.env,
        CONFIGURATION: 'Release',
        API_BASE_URL: url,
        BACKGROUND_GEOLOCATION_IOS_LICENCE: licence,
      },
    });

    expect(status).toBe(expectedStatus);
  },
);

test('the iOS app compiles the scene delegate that Info.plist names', () => {
  const className = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(INFO_PLIST)?.[1];

  expect(readText('ios/Vegmeter.xcodeproj/project.pbxproj')).toContain(
    `${className}.swift in Sources */,`,
  );
});
