import { signInToConsole } from './console';
import { expect } from './fixtures';

// What a teacher does in the lesson editor.

export const box = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const group = (scope, name) => scope.getByRole('group', { name, exact: true });

export const openCard = (page) =>
  page
    .getByRole('article')
    .filter({ has: page.getByRole('button', { expanded: true, name: /^\d+\. / }) });

export async function openNewLesson(page, { teacher, courseId }) {
  const { id } = await teacher.api.courses.createLesson({ courseId, title: { en: 'New lesson' } });
  await signInToConsole(page, teacher, `lessons/${id}`);
  return id;
}

export const untilAttached = (card, label) =>
  expect(button(group(card, label), 'Remove')).toBeVisible();

export async function attach(card, label, file) {
  await group(card, label).locator('input[type=file]').first().setInputFiles(file);
  await untilAttached(card, label);
}

export async function addExercise(page, [kindName, write], { isTest = false } = {}) {
  await button(page, isTest ? 'Add a test question' : 'Add an exercise').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${kindName}`) })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await write(openCard(page));
}

export async function publish(page) {
  await button(page, 'Publish').click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
}
