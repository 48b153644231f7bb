import { existsSync } from 'node:fs';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit';
import configPlugins from 'expo/config-plugins.js';
import packageJson from '../../package.json';
import type { CheckResult } from './checkResult';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

const FORBIDDEN_PERMISSION_PATTERN =
  /LOCATION|RECORD_AUDIO|BIOMETRIC|FINGERPRINT|STORAGE|READ_MEDIA|SYSTEM_ALERT_WINDOW/;

/** Gradle merges each library's manifest into the app's. */
function listLibraryManifestPaths(projectDirectory: string): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) =>
      path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

export async function checkAndroidProject(projectDirectory: string): Promise<CheckResult[]> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths(projectDirectory).map(readAndroidManifestAsync),
  );
  const entries = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission']?.map((element) => element.$) ?? [],
  );
  const removedEntries = entries.filter((entry) => entry['tools:node'] === 'remove');
  const permissions = difference(
    uniq(entries.map((entry) => entry['android:name'])),
    removedEntries.map((entry) => entry['android:name']),
  );
  const cleartextSetting = getMainApplicationOrThrow(appManifest).$['android:usesCleartextTraffic'];

  return [
    {
      title: 'android requests no location, microphone, biometric, storage or overlay permission',
      violations: permissions.filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name)),
    },
    {
      title: 'android allows cleartext traffic',
      violations: cleartextSetting === 'true' ? [] : ['android:usesCleartextTraffic'],
    },
  ];
}
