// The settings of android/ and ios/ that fail silently on a phone when they are wrong.
import fs from 'node:fs';
import path from 'node:path';

import { version } from '../package.json';
import { FONT_FAMILIES } from '../src/theme/tokens';

const readFile = (filePath) => fs.readFileSync(path.resolve(__dirname, '..', filePath), 'utf8');
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

const MANIFEST = readFile('android/app/src/main/AndroidManifest.xml');
const BUILD_SCRIPT = readFile('android/app/build.gradle');
const INFO_PLIST = readFile('ios/Kalfa/Info.plist');
const XCODE_PROJECT = readFile('ios/Kalfa.xcodeproj/project.pbxproj');
const FONT_FILES = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);
const USAGE_KEYS = ['NSFaceIDUsageDescription', 'NSLocationWhenInUseUsageDescription'];

it('gives both projects the version in package.json', () => {
    const versions = [
        ...listMatches(BUILD_SCRIPT, /versionName "(.+)"/g),
        ...listMatches(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g),
    ];

    expect(versions).toEqual([version, version, version]);
});

describe('Android', () => {
    it('requests only the permissions of weather, GPS, reminders and the app lock', () => {
        expect(listMatches(MANIFEST, /"android\.permission\.(\w+)" \/>/g)).toEqual([
            'INTERNET',
            'ACCESS_NETWORK_STATE',
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'SCHEDULE_EXACT_ALARM',
            'VIBRATE',
            'WAKE_LOCK',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
        ]);
    });

    it('signs a release only with the release configuration', () => {
        expect(listMatches(BUILD_SCRIPT, /signingConfig (\S+)/g)).toEqual([
            'signingConfigs.release',
        ]);
    });

    it('turns system backup off', () => {
        expect(MANIFEST).toContain('android:allowBackup="false"');
    });
});

describe('iOS', () => {
    it('lists every font in UIAppFonts', () => {
        expect(listMatches(INFO_PLIST, /<string>(.+\.ttf)</g).sort()).toEqual(
            ['Feather.ttf', ...FONT_FILES].sort(),
        );
    });

    it('copies the fonts, the tiles and the privacy manifest into the app', () => {
        expect(listMatches(XCODE_PROJECT, /\/\* (\S+) in Resources \*\/,/g)).toEqual(
            expect.arrayContaining([...FONT_FILES, 'tiles', 'PrivacyInfo.xcprivacy']),
        );
    });

    it('defines the scene delegate that Info.plist names', () => {
        const [className] = listMatches(INFO_PLIST, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);

        expect(readFile('ios/Kalfa/AppDelegate.swift')).toContain(`class ${className}:`);
    });

    it.each(['Info.plist', 'en.lproj/InfoPlist.strings', 'tr.lproj/InfoPlist.strings'])(
        'has usage texts only for Face ID and location in %s',
        (fileName) => {
            const text = readFile(`ios/Kalfa/${fileName}`);

            expect(listMatches(text, /(NS\w+UsageDescription)/g)).toEqual(USAGE_KEYS);
        },
    );
});
