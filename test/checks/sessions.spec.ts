import { expect, test } from '../support/fixtures';
import { field, press, shown, signIn } from '../support/student-app';

test('an unreachable server says that sign-in is unavailable', async ({ newBrowser }) => {
  const app = await newBrowser();
  await app.context().route('**/api/**', (route) => route.fulfill({ status: 502 }));
  await app.goto('/');
  await press(app, 'Sign in');
  await field(app, 'Email address').fill('parent@example.org');
  await field(app, 'Password').fill('seven tall palms');
  await press(app, 'Sign in');

  await expect(shown(app, 'Sign-in unavailable, try again')).toBeVisible();
});

test('a captive portal signs nobody out, and a refused session leads to Welcome', async ({
  site,
  newBrowser,
}) => {
  const { student } = await site.newClassroom();
  const app = await newBrowser();
  await signIn(app, student);
  await expect(shown(app, 'Saturday')).toBeVisible();

  await app.context().route('**/api/**', (route) => route.fulfill({ body: '<h1>Free Wi-Fi</h1>' }));
  await app.reload();
  await expect(shown(app, 'offline')).toBeVisible();
  await expect(shown(app, 'Saturday')).toBeVisible();

  await app.context().unrouteAll();
  await site.db.deleteFrom('session').where('accountId', '=', student.tokens.account.id).execute();
  await app.reload();
  await expect(shown(app, 'You were signed out.')).toBeVisible();
});
