import { requireReleaseAddress } from './release-address';

test.each([
  '',
  'community.example.org',
  'http://community.example.org',
  'https://community.example.org/api',
  'https://localhost:4000',
  'https://127.0.0.1',
])('a release build stops at the address "%s"', (url) => {
  expect(() => requireReleaseAddress(url)).toThrow('EXPO_PUBLIC_API_URL');
});

test.each(['https://community.example.org', 'https://community.example.org:8443/'])(
  'a release build takes %s',
  (url) => expect(() => requireReleaseAddress(url)).not.toThrow(),
);
