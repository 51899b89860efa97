import { sampleExercise, testQuestion, withLesson, workOf } from '../../apps/server/test/lessons';
import { download } from '../../apps/server/test/media';
import { expectAccessible } from '../support/axe';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import {
  enterCode,
  field,
  goOffline,
  goOnline,
  openNextLesson,
  openTab,
  press,
  record,
  sendTest,
  shown,
  signIn,
  startTest,
} from '../support/student-app';

async function enterPin(page) {
  for (const digit of '2468') await press(page, digit);
}

async function sitTheTest(page, answer) {
  await openNextLesson(page);
  await startTest(page);
  await page.getByRole('radio', { name: answer }).click();
  await press(page, 'Next');
  await record(page, 1_200);
  await sendTest(page);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

async function openAhead(page) {
  await openNextLesson(page);
  await expect(page.getByRole('button', { name: 'Take the test' }).first()).toBeVisible();
}

test('journey family: two children work offline on one phone, and each is marked once', async ({
  site,
  newBrowser,
}) => {
  const room = await withLesson(await site.newClassroom(), {
    exercises: [testQuestion(), sampleExercise('recitation', { isTest: true })],
  });
  const phone = await newBrowser({ ...PHONE, permissions: ['microphone'] });

  await test.step('a parent adds a second child, who joins and sets a PIN', async () => {
    await signIn(phone, room.student);
    await expect(phone.getByRole('button', { name: /Switch to/ })).toHaveCount(0);
    await openAhead(phone);
    await phone.goto('/profile');
    await press(phone, 'Add a child');
    await field(phone, "Student's name").fill('Yusuf');
    await press(phone, 'Add');
    await openTab(phone, 'Home');
    await press(phone, 'Switch to Yusuf');
    await enterCode(phone, room.code);
    await expect(shown(phone, 'The letter ba').first()).toBeVisible();
    await press(phone, 'Back');

    await openTab(phone, 'Profile');
    await press(phone, 'Set a PIN');
    await expectAccessible(phone, 'PIN pad');
    await enterPin(phone);
    await enterPin(phone);
    await expect(phone.getByRole('button', { name: 'Change my PIN' })).toBeVisible();
    await openTab(phone, 'Home');
    await openAhead(phone);
  });

  await test.step('offline, each sits the test and records', async () => {
    await goOffline(phone);
    await phone.goto('/');
    await enterPin(phone);
    await sitTheTest(phone, 'False');

    await phone.goto('/');
    await press(phone, 'Back');
    await expectAccessible(phone, 'who is studying');
    await press(phone, 'Maryam');
    await sitTheTest(phone, 'True');
    await phone.goto('/');
    await expect(phone.getByRole('heading', { name: 'Maryam' })).toBeVisible();
  });

  await test.step("back online, the teacher has each child's work once", async () => {
    expect((await workOf(room)).sittings).toEqual([]);
    await goOnline(phone);

    const [maryam, yusuf] = (await room.student.api.accounts.me()).account.users;
    for (const [student, outcome] of [
      [maryam, 'right'],
      [yusuf, 'wrong'],
    ]) {
      const sittings = async () => (await workOf({ ...room, student })).sittings;
      await expect
        .poll(sittings)
        .toMatchObject([
          { items: [{ attempt: { outcome } }, { attempt: { status: 'awaitingReview' } }] },
        ]);
      const [{ items }] = await sittings();
      const { mediaId } = items[1].attempt.answer.recording;
      expect((await download(room.teacher, mediaId)).status).toBe(200);
    }

    const desk = await newBrowser(DESKTOP);
    await signInToConsole(desk, room.teacher, `classes/${room.classId}`);
    await expect(desk.getByRole('rowheader')).toHaveText([/Maryam/, /Yusuf/]);
  });
});
