import { codeIn } from '../../dev/stand-ins/inbox';
import { expect } from './fixtures';

// What a student does in the app, by the names on its screens.

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();

export async function createAccount(page, inbox, { email, displayName, password }) {
  await press(page, 'Create an account');
  await field(page, 'Email address').fill(email);
  const mail = await inbox.mailAfter(() => press(page, 'Send the code'), email);
  await field(page, 'Six-digit code').fill(codeIn(mail));
  await field(page, "Student's name").fill(displayName);
  await field(page, 'Password').fill(password);
  await press(page, 'Create my account');
}

export async function signUp(page, inbox, person) {
  await page.goto('/');
  await createAccount(page, inbox, person);
  await expect(shown(page, 'Assalamu alaikum')).toBeVisible();
}

export async function signIn(page, { email, password }) {
  await page.goto('/');
  await press(page, 'Sign in');
  await field(page, 'Email address').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
  await expect(shown(page, 'Assalamu alaikum')).toBeVisible();
}

export async function enterCode(page, code) {
  await press(page, 'Enter a class code');
  await field(page, 'Class code').fill(code);
  await press(page, 'Join');
}

export const openNextLesson = (page) => page.getByRole('link', { name: /Next lesson/ }).click();

export async function startTest(page) {
  await page.getByRole('button', { name: 'Take the test' }).first().click();
  await press(page, 'Start test');
}

export async function sendTest(page) {
  await press(page, 'Review');
  await press(page, 'Send test');
  await press(page, 'Send now');
}

export async function record(page, milliseconds = 2_000) {
  await page.getByRole('button', { name: /^Record( again)?$/ }).click();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await page.waitForTimeout(milliseconds);
  await press(page, 'Stop');
  await expect(page.getByRole('button', { name: 'Record again' })).toBeVisible();
}

/** Waits until the app is installed, so that the page can be reloaded with no network. */
export async function goOffline(page) {
  // A page that was loading just as the worker took over gets no controller until its next load.
  const workerState = async () => (await navigator.serviceWorker.getRegistration())?.active?.state;
  await expect.poll(() => page.evaluate(workerState), { timeout: 60_000 }).toBe('activated');
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
