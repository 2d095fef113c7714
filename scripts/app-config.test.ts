import buildConfig from '../app.config';

function setEnvironment(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
}

describe.each(['preview', 'production'])('the %s profile', (profile) => {
  it.each([undefined, 'http://api.example.com'])('refuses API_URL=%s', (apiUrl) => {
    setEnvironment({ EAS_BUILD_PROFILE: profile, API_URL: apiUrl });

    expect(buildConfig).toThrow('needs an https:// URL');
  });

  it('passes the API URL and the DSN to the app', () => {
    const extra = { apiUrl: 'https://api.example.com', sentryDsn: 'https://key@sentry.example.com/1' };
    setEnvironment({ EAS_BUILD_PROFILE: profile, API_URL: extra.apiUrl, SENTRY_DSN: extra.sentryDsn });

    expect(buildConfig().extra).toMatchObject(extra);
  });
});

it('allows a cleartext API URL in development', () => {
  setEnvironment({ EAS_BUILD_PROFILE: 'development', API_URL: 'http://192.168.0.2:8000' });

  expect(buildConfig().extra?.apiUrl).toBe('http://192.168.0.2:8000');
});
