import { createExpoConfig } from '../../expo-config';

test("the app config disables expo-router's _sitemap route", () => {
  const variant = { name: 'Wedding RSVP', applicationId: 'app.example', assetDirectory: '.' };

  expect(createExpoConfig(variant).plugins).toContainEqual(['expo-router', { sitemap: false }]);
});
