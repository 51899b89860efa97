import { expect } from './fixtures';

// What a teacher does in the console, by the names on its screens.

export async function signInToConsole(page, { email, password }, path = '') {
  await page.goto(`/console/${path}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeHidden();
}

export const goTo = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export async function choose(page, menu, item) {
  await page.getByRole('button', { name: menu, exact: true }).click();
  await page.getByRole('menuitem', { name: item }).click();
}
