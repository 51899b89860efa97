import { loadSample } from '../../dev/sample/load';
import { STUDENT, TEACHER } from '../../dev/sample/people';
import { expectAccessible } from '../support/axe';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import { shown, signIn } from '../support/student-app';
import { landmarksOf } from './access/sample';
import {
  consoleDoors,
  consoleScreens,
  exerciseScreens,
  studentDoors,
  studentScreens,
} from './access/screens';

// A worker option of its own gives this file its own site, so no other test meets the sample.
test.use({ settings: {} });

const FAILED = /No longer available|Page not found|Nothing here|Something went wrong|didn't load/;

async function inspect(page, screens) {
  for (const [name, [path, ...buttons]] of Object.entries(screens)) {
    await page.goto(path);
    await expect(
      page.getByRole('heading').or(page.getByRole('button')).first(),
      name,
    ).toBeVisible();
    for (const button of buttons) await page.getByRole('button', { name: button }).first().click();
    await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
    for (const preview of await page.locator('iframe:visible').all()) {
      await expect(shown(preview.contentFrame(), /./).first(), name).toBeVisible();
    }
    await expect(shown(page, FAILED), name).toHaveCount(0);
    await expectAccessible(page, name);
  }
}

test('journey access: no screen of either app breaks WCAG 2.2 AA', async ({ site, newBrowser }) => {
  test.slow();
  await loadSample(site.services, site.inbox);
  const sample = await landmarksOf(site.db);

  async function asStudent(doors, screens) {
    const app = await newBrowser(PHONE);
    await inspect(app, doors);
    await signIn(app, STUDENT);
    await inspect(app, screens);
  }

  async function asTeacher() {
    const desk = await newBrowser(DESKTOP);
    await inspect(desk, consoleDoors);
    await signInToConsole(desk, TEACHER);
    await inspect(desk, consoleScreens(sample));
  }

  await Promise.all([
    asStudent({}, studentScreens(sample)),
    asStudent(studentDoors, exerciseScreens(sample)),
    asTeacher(),
  ]);
});
