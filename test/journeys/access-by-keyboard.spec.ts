import { textBlock, withLesson } from '../../apps/server/test/lessons';
import { choose, fillGaps, giveNumber, orderWords, trueOrFalse } from '../../dev/lessons';
import { expect, test } from '../support/fixtures';
import { shown } from '../support/student-app';

const MOST_TABS = 40;

function keyboardOf(page) {
  async function tabTo(role, name) {
    const target = page.getByRole(role, { name, exact: true }).first();
    await expect(target).toBeEnabled();
    for (let tabs = 0; tabs < MOST_TABS; tabs++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches the ${role} ${name}`);
  }

  return {
    async press(name, role = 'button') {
      await tabTo(role, name);
      await page.keyboard.press(role === 'radio' ? 'Space' : 'Enter');
    },
    async type(name, text) {
      await tabTo('textbox', name);
      await page.keyboard.type(text);
    },
  };
}

test('journey access: a student completes a lesson by keyboard alone', async ({
  site,
  newBrowser,
}) => {
  const { student } = await withLesson(await site.newClassroom(), {
    blocks: [textBlock()],
    exercises: [
      orderWords({ en: 'Order the words' }, 'هذا كتاب جديد'),
      fillGaps({ en: 'Fill the gap' }, 'هذا باب', ['باب']),
      ...[
        choose({ en: 'Which is ba?' }, { right: ['ب'], wrong: ['ت'] }),
        trueOrFalse(true, { en: 'Ba has one dot.' }),
        giveNumber(3, { en: 'How many dots has tha?' }),
      ].map((question) => ({ ...question, isTest: true })),
    ],
  });
  const app = await newBrowser();
  const { press, type } = keyboardOf(app);

  async function checkAndContinue() {
    await press('Check');
    await expect(shown(app, 'Correct', { exact: true })).toBeVisible();
    await press('Continue');
  }

  await app.goto('/');
  await press('Sign in');
  await type('Email address', student.email);
  await type('Password', `${student.password}\n`);
  await press(/Next lesson/, 'link');

  await press(/Order the words/);
  for (const word of ['هذا', 'كتاب', 'جديد']) await press(word);
  await checkAndContinue();
  await type('Blank 1', 'باب');
  await checkAndContinue();

  await press('Take the test');
  await press('Start test');
  await press('ب', 'radio');
  await press('Next');
  await press('True', 'radio');
  await press('Next');
  await type(/./, '3');
  for (const name of ['Review', 'Send test', 'Send now']) await press(name);
  await expect(shown(app, '100%')).toBeVisible();

  await press('Done');
  await expect(shown(app, '1 of 1 lesson done')).toBeVisible();
});
