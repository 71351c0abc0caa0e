import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '../..');
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'plugins',
  'app/Constants',
  'app/Locales',
];
const RESOURCES = 'android/app/src/main/res';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'taproot-prebuild-'));
let manifest: AndroidConfig.Manifest.AndroidManifest;

function readOutput(relativePath: string): string {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(toolsNode: 'remove' | undefined): string[] {
  return (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === toolsNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

// Generates the native project files; it compiles nothing and needs no SDK.
beforeAll(async () => {
  for (const input of CONFIG_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  const templatePath = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  });
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}, 240_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('acceptance check 7: declares the permissions that restore exact reminders after a reboot', () => {
    expect(listPermissions(undefined)).toEqual(
      expect.arrayContaining([
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'POST_NOTIFICATIONS',
      ]),
    );
  });

  it('does not declare USE_EXACT_ALARM, which is reserved for alarm clocks and calendars', () => {
    expect(listPermissions(undefined)).not.toContain('USE_EXACT_ALARM');
  });

  it('blocks the microphone and overlay permissions', () => {
    expect(listPermissions('remove')).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  it.each(['khaki', 'navy'])(
    'gives the %s alias the URL scheme, which sign-in returns to',
    (iconName) => {
      const aliases = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)['activity-alias'];
      const alias = aliases?.find(({ $ }) => $?.['android:icon'] === `@mipmap/${iconName}`);

      const schemes = alias?.['intent-filter']?.flatMap(({ data = [] }) =>
        data.map(({ $ }) => $['android:scheme']),
      );

      expect(schemes).toContain('taproot');
    },
  );

  it.each(['ic_launcher', 'khaki', 'navy'])(
    'has an adaptive and monochrome %s icon',
    (iconName) => {
      expect(readOutput(`${RESOURCES}/mipmap-anydpi-v26/${iconName}.xml`)).toMatch(
        /<background.*<foreground.*<monochrome/s,
      );
    },
  );

  it('has a notification icon', () => {
    expect(readOutput(`${RESOURCES}/drawable-xxhdpi/notification_icon.png`)).toContain('PNG');
  });

  it.each([
    ['android:fullBackupContent', 'backup_rules'],
    ['android:dataExtractionRules', 'data_extraction_rules'],
  ])('backs up the database and no tokens through %s', (attribute, resourceName) => {
    const rules = readOutput(`${RESOURCES}/xml/${resourceName}.xml`);

    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$[attribute]).toBe(
      `@xml/${resourceName}`,
    );
    expect(rules).toContain('<include domain="file" path="SQLite"/>');
    expect(rules).not.toContain('sharedpref');
  });
});

describe('iOS', () => {
  it('has the primary icon and both alternates', () => {
    expect(readOutput('ios/Taproot/Info.plist').match(/AppIcon|\w+(?=-Icon-60x60)/g)).toEqual([
      'khaki',
      'navy',
      'AppIcon',
    ]);
  });

  it('has no push entitlement', () => {
    expect(readOutput('ios/Taproot/Taproot.entitlements')).not.toContain('aps-environment');
  });

  it('asks for neither the microphone nor Face ID', () => {
    expect(readOutput('ios/Taproot/Info.plist')).not.toMatch(/NSMicrophone|NSFaceID/);
  });

  it.each([
    ['en', 'camera'],
    ['es', 'cámara'],
    ['ja', 'カメラ'],
    ['ko', '카메라'],
    ['zh-Hans', '相机'],
  ])('explains camera access in %s', (locale, expectedWord) => {
    expect(readOutput(`ios/Taproot/Supporting/${locale}.lproj/InfoPlist.strings`)).toContain(
      expectedWord,
    );
  });
});
