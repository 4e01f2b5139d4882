import createReleaseConfig from '../../app.config';

function createConfigWithApiUrl(apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return createReleaseConfig();
}

test.each(['', 'http://api.example.com'])('a release build refuses the API URL "%s"', (apiUrl) => {
  expect(() => createConfigWithApiUrl(apiUrl)).toThrow(`got "${apiUrl}"`);
});

test('a release build hands an https API URL to the app', () => {
  const { extra } = createConfigWithApiUrl('https://quanlive.example.com');

  expect(extra.apiUrl).toBe('https://quanlive.example.com');
});
