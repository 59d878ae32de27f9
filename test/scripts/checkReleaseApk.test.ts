import {spawnSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {createTemporaryDirectory} from './createTemporaryDirectory';

const PERMISSIONS = [
  'org.watch2fa.app.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
  'android.permission.USE_BIOMETRIC',
  'android.permission.CAMERA',
];
const MANIFEST = '<application android:allowBackup="false" android:dataExtractionRules="@ref/0x1">';

/** Runs the script against a stand-in for apkanalyzer that prints the given output. */
function checkApk({permissions = PERMISSIONS, manifest = MANIFEST}) {
  const directory = createTemporaryDirectory({
    permissions: permissions.join('\n'),
    print: manifest,
  });
  writeFileSync(join(directory, 'apkanalyzer'), '#!/bin/sh\ncat "${0%/*}/$2"', {mode: 0o755});
  const {status, stderr} = spawnSync('.github/scripts/check-release-apk', ['app.apk'], {
    env: {...process.env, PATH: directory + delimiter + process.env.PATH},
    encoding: 'utf8',
  });
  return {status, stderr};
}

test('accepts the expected manifest', () => {
  expect(checkApk({})).toEqual({status: 0, stderr: ''});
});

test.each([
  ['INTERNET', {permissions: [...PERMISSIONS, 'android.permission.INTERNET']}],
  ['allowBackup', {manifest: MANIFEST.replace('"false"', '"true"')}],
  ['dataExtractionRules', {manifest: '<application android:allowBackup="false">'}],
  ['debuggable', {manifest: `${MANIFEST} android:debuggable="true"`}],
  ['com.google.', {manifest: `${MANIFEST}<service android:name="com.google.Example" />`}],
  ['EmojiCompatInitializer', {manifest: `${MANIFEST} androidx.emoji2.text.EmojiCompatInitializer`}],
])('fails and names %s', (expectedText, apk) => {
  expect(checkApk(apk)).toEqual({status: 1, stderr: expect.stringContaining(expectedText)});
});
