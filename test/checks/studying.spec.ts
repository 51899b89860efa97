import { DEFAULT_TEXT_RULES } from '@icc/domain';
import {
  RIGHT,
  sampleExercise,
  sitTest,
  testQuestion,
  withLesson,
  workOf,
  WRONG,
} from '../../apps/server/test/lessons';
import { expect, test } from '../support/fixtures';
import {
  field,
  openNextLesson,
  openTab,
  press,
  record,
  shown,
  signIn,
} from '../support/student-app';

async function openPractice(site, app, exercise) {
  const prompt = { text: { en: 'Try this' } };
  const room = await withLesson(await site.newClassroom(), {
    exercises: [{ ...exercise, prompt }],
  });
  await signIn(app, room.student);
  await openNextLesson(app);
  await shown(app, 'Try this').click();
  return room;
}

test('check 4: the vowelled form of a bare key is marked correct', async ({ site, newBrowser }) => {
  const app = await newBrowser();
  const exercise = sampleExercise('fillBlanks', {
    question: {
      pieces: [
        { id: 'opening', text: 'هذا ' },
        { id: 'gap', text: null },
      ],
    },
    key: { rules: DEFAULT_TEXT_RULES, fields: [{ id: 'gap', accepted: ['كتاب'] }] },
  });
  const room = await openPractice(site, app, exercise);
  await field(app, 'Blank 1').fill('كِتَابٌ');
  await press(app, 'Check');

  await expect(shown(app, 'Correct', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await workOf(room)).practice)
    .toMatchObject([{ attempt: { outcome: 'right', answer: { fields: [{ text: 'كِتَابٌ' }] } } }]);
});

test('check 7: a refused microphone is explained, and works once it is allowed', async ({
  site,
  newBrowser,
}) => {
  const app = await newBrowser();
  await openPractice(site, app, sampleExercise('recitation'));
  await press(app, 'Record');

  await expect(shown(app, 'The microphone is turned off.')).toBeVisible();
  await expect(shown(app, "open this site's settings")).toBeVisible();

  await app.context().grantPermissions(['microphone']);
  await record(app);
  await press(app, 'Send');
  await expect(shown(app, 'Sent for review')).toBeVisible();
});

test('check 12: Progress shows a student only their own scores', async ({ site, newBrowser }) => {
  const room = await withLesson(await site.newClassroom(), {
    exercises: [3, 1].map((points) => testQuestion({ points })),
  });
  const classmate = await site.newStudent({ code: room.code, displayName: 'Yusuf' });
  await sitTest(room, [WRONG, RIGHT]);
  await sitTest({ ...room, student: classmate }, [RIGHT, WRONG]);

  const app = await newBrowser();
  const reply = app.waitForResponse('**/api/students/*/progress');
  await signIn(app, room.student);
  await openTab(app, 'Progress');

  await expect(shown(app, 'Test: 25%')).toBeVisible();
  await expect(app.getByText(/75%|Yusuf/)).toHaveCount(0);
  expect(await (await reply).text()).not.toMatch(new RegExp(`Yusuf|${classmate.id}|"percent":75`));
});
