function loadConfig(apiUrl) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return require('../app.config');
}

test.each(['', 'pinfolk.example', 'http://pinfolk.example'])(
  'a release build rejects the server address %p',
  (apiUrl) => {
    expect(() => loadConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('app links use the host of the server address', () => {
  const { ios, android } = loadConfig('https://pinfolk.example/');

  expect(ios.associatedDomains).toEqual(['applinks:pinfolk.example']);
  expect(android.intentFilters[0].data).toContainEqual({ scheme: 'https', host: 'pinfolk.example', pathPrefix: '/e/' });
});
