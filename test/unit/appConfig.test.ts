import { execSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import createConfig from '@/app.config';
import { expo as config } from '@/app.json';

function createReleaseConfig(videoBaseUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, VIDEO_BASE_URL: videoBaseUrl });
  return createConfig({ config });
}

it.each([undefined, '', 'videos', 'http://videos.test'])('refuses VIDEO_BASE_URL=%p', url => {
  expect(() => createReleaseConfig(url)).toThrow('VIDEO_BASE_URL must be the https URL');
});

it('passes VIDEO_BASE_URL to the app without a trailing slash', () => {
  expect(createReleaseConfig('https://videos.test/v1/').extra).toEqual({
    videoBaseUrl: 'https://videos.test/v1',
  });
});

describe('the generated native projects', () => {
  let infoPlist: InfoPlist;
  let manifest: AndroidManifest['manifest'];

  beforeAll(() => {
    const output = execSync('npx expo config --type introspect --json', {
      encoding: 'utf8',
      env: {
        ...process.env,
        VIDEO_BASE_URL: 'https://videos.test',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    });
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  it('adopt the scene life cycle, without which an Xcode 27 build crashes at launch', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('ask for no iOS permission', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('ask Android only for network access', () => {
    const permissions = manifest['uses-permission']
      ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET']);
  });

  it('turn Android’s auto-backup off', () => {
    expect(manifest.application?.[0].$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
  ])('set %s to %s', (name, value) => {
    expect(manifest.application?.[0]['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': value },
    });
  });

  it('require OpenGL ES 3.0 on Android', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:glEsVersion': '0x00030000', 'android:required': 'true' },
    });
  });
});
