import { parseServerUrl } from '../../src/platform/server-url';

test('parseServerUrl removes a trailing slash', () => {
  expect(parseServerUrl('https://rsvp.example/', ['https'])).toBe('https://rsvp.example');
});

test('parseServerUrl accepts a LAN address where http is allowed', () => {
  expect(parseServerUrl('http://192.0.2.20:3000', ['http'])).toBe('http://192.0.2.20:3000');
});

test.each([
  undefined,
  '',
  'rsvp.example',
  'http://rsvp.example',
  'https://',
  'https://rsvp.example/api',
  'https://rsvp.example ',
])('parseServerUrl refuses %p where https is required', (serverUrl) => {
  expect(() => parseServerUrl(serverUrl, ['https'])).toThrow(
    `EXPO_PUBLIC_SERVER_URL must be an https origin without a path, received ${serverUrl}`,
  );
});
