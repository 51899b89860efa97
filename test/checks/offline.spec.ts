import { expect, test } from '../support/fixtures';
import { goOffline, shown, signIn } from '../support/student-app';

test('the web app starts with no network, and answers only for itself', async ({
  site,
  newBrowser,
}) => {
  const student = await site.newStudent();
  const page = await newBrowser();
  await signIn(page, student);
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'Assalamu alaikum')).toBeVisible();
  for (const path of ['/console/', '/api/health', '/media/any', '/preview']) {
    await expect((await page.context().newPage()).goto(path)).rejects.toThrow(
      'ERR_INTERNET_DISCONNECTED',
    );
  }
});
