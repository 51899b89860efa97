import { preferredLanguage } from './languages';

test("the first of a device's languages that the app speaks is chosen, or else English", () => {
  expect(preferredLanguage(['de-DE', 'ur-PK', 'fr'])).toBe('ur');
  expect(preferredLanguage(['arn-CL'])).toBe('en');
});
