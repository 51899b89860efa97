import { BLOCK_KINDS, KINDS } from '@icc/domain';
import editors from '../../../apps/console/src/i18n/en/editors.json' with { type: 'json' };
import lesson from '../../../apps/console/src/i18n/en/lesson.json' with { type: 'json' };
import { expect } from '../../support/fixtures';
import { card, dialog, until } from './console-steps';

/** A filled exercise of each kind, a lesson at a time. */
export function exerciseEditors({ letterLessons, suraLessons }) {
  const screens = {};
  for (const { id, exercises } of [...letterLessons, ...suraLessons]) {
    const way = [`/console/lessons/${id}`];
    for (const { kind } of exercises) {
      const name = editors.kinds[kind];
      screens[kind] ??= card(name, ...way.splice(0), new RegExp(`^\\d+\\. ${name}`));
    }
  }
  expect(Object.keys(screens).sort()).toEqual([...KINDS].sort());
  return screens;
}

/** It sits on a space, and takes no room. A font that can't draw the two together gives a wide box. */
async function expectPauseSignDrawn(page) {
  const widthInEms = (passage) => {
    const sign = passage.appendChild(document.createElement('span'));
    sign.textContent = '\u00a0\u06da';
    const width = sign.offsetWidth / parseFloat(getComputedStyle(sign).fontSize);
    sign.remove();
    return width;
  };
  const passage = page.getByRole('region', { name: /^Al-Baqara/ }).locator('[lang=ar]');
  await expect(passage).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => passage.evaluate(widthInEms)).toBeLessThan(0.4);
}

async function chooseBaqara(page) {
  await page.getByRole('combobox', { name: 'Sura' }).fill('Baqara');
  await page.getByRole('option').click();
}

const paste = (text) => (page) => page.getByLabel('Or paste the text').fill(text);

const newBlock = (kind) => card(lesson.blocks[kind], `Add: ${lesson.blocks[kind]}`);

export const newLessonScreens = (lessonId) => ({
  'empty lesson': [`/console/lessons/${lessonId}`, until('Final test')],
  'problems before publishing': dialog('Publish'),
  'kinds of exercise': dialog('Add an exercise'),
  importer: dialog('Import exercises', paste('Book? {=كتاب ~قلم}\n\nBroken {'), until('Left out')),
  ...Object.fromEntries(BLOCK_KINDS.map((kind) => [`${kind} block`, newBlock(kind)])),
  'chosen passage': [...newBlock('quran'), chooseBaqara, expectPauseSignDrawn],
  'Arabic keyboard': [
    (page) => page.getByRole('button', { expanded: true }).click(),
    'Arabic keyboard',
  ],
});
