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
