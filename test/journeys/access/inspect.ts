import { expectAccessible } from '../../support/axe';
import { expect } from '../../support/fixtures';
import { shown } from '../../support/student-app';

const FAILED = /No longer available|Page not found|Nothing here|Something went wrong|didn't load/;

async function take(page, step) {
  if (typeof step === 'function') return step(page);
  if (typeof step === 'string' && step.startsWith('/')) {
    await page.goto(step);
    return expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeVisible();
  }
  return page.getByRole('button', { name: step }).first().click();
}

/**
 * Each screen is the steps that lead to it from the one before: an address, the name of a button,
 * or a function of the page. Only a screen whose name starts with "failure" may show one.
 */
export async function inspect(page, screens, check = expectAccessible) {
  for (const [name, steps] of Object.entries(screens)) {
    for (const step of steps) await take(page, step);
    // A screen that was covered while it loaded keeps its skeleton until it is back in view.
    const loading = page.getByLabel('Loading', { exact: true }).filter({ visible: true });
    await expect(loading, name).toHaveCount(0);
    for (const preview of await page.locator('iframe:visible').all()) {
      await expect(shown(preview.contentFrame(), /./).first(), name).toBeVisible();
    }
    await expect(shown(page, FAILED), name).toHaveCount(name.startsWith('failure') ? 1 : 0);
    await check(page, name);
  }
}
