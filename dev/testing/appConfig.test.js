import createReleaseConfig from '../../app.config';

afterEach(() => jest.restoreAllMocks());

function createConfigWithApiUrl(apiUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
  return createReleaseConfig();
}

test.each([undefined, 'http://api.example.com'])(
  'a release build refuses the API URL %s',
  (apiUrl) => {
    expect(() => createConfigWithApiUrl(apiUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  },
);
