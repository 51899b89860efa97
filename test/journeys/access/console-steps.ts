import { choose } from '../../support/console';
import { expect } from '../../support/fixtures';

// Steps for `inspect`. Each begins by closing the dialog that the screen before it left open.

const modal = (page) => page.locator('[aria-modal]');

async function close(page) {
  if (await modal(page).count()) await modal(page).getByRole('button', { name: 'Close' }).click();
  await expect(modal(page)).toHaveCount(0);
}

export const until = (text) => (page) => expect(page.getByText(text).first()).toBeVisible();

export const address = (path) => [
  `/console/${path}`,
  (page) => expect(page.getByRole('heading', { level: 1 })).toBeAttached(),
];

export const item = (menu, name) => (page) => choose(page, menu, name);

export const dialog = (...steps) => [close, ...steps, (page) => expect(modal(page)).toBeVisible()];

export const link = (name) => [
  close,
  async (page) => {
    const left = await page.title();
    await page.getByRole('link', { name }).first().click();
    await expect(page).not.toHaveTitle(left);
  },
];

export const tab = (name) => [
  close,
  async (page) => {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tabpanel', { name })).toBeVisible();
  },
];

export const card = (name, ...steps) => [
  close,
  ...steps,
  (page) => expect(modal(page)).toHaveCount(0),
  (page) => expect(page.locator('article[data-open]')).toContainText(name),
];
