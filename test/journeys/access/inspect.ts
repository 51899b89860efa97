import { expectAccessible } from '../../support/axe';
import { expect } from '../../support/fixtures';
import { shown } from '../../support/student-app';

const FAILED = /No longer available|Page not found|Nothing here|Something went wrong|didn't load/;

/** Each screen is its address, then the buttons that lead on from there. */
export async function inspect(page, screens) {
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
