import { openAssistant, test } from '../support/assistant';
import { goTo, signInToConsole } from '../support/console';
import { DESKTOP, expect, test as withNoModel } from '../support/fixtures';
import { openTab, press, shown, signIn } from '../support/student-app';
import { expectUsable } from '../support/usable';

const DRAFTS = [
  {
    type: 'homework',
    words: 'Homework: recite al-Ikhlas, due Friday',
    seen: 'Al-Ikhlas',
    time: /Friday.* at 18:00/,
  },
  {
    type: 'session',
    words: 'A live class about long vowels, Sunday at 10:00',
    seen: 'Long vowels',
    time: /Sunday.* at 10:00/,
  },
  {
    type: 'message',
    words: 'Tell them that we meet upstairs',
    seen: 'We meet upstairs',
    time: /Now/,
    tab: 'Messages',
  },
  { type: 'lesson', words: 'A lesson on al-Kawthar', seen: 'Al-Kawthar', time: /Now/ },
];

for (const { type, words, seen, time, tab } of DRAFTS) {
  test(`check 11: a drafted ${type} reaches no student until it is approved`, async ({
    site,
    newBrowser,
  }) => {
    const { teacher, student, classId } = await site.newClassroom();
    const [desk, phone] = await Promise.all([newBrowser(DESKTOP), newBrowser()]);

    await signInToConsole(desk, teacher);
    const { panel, box } = await openAssistant(desk);
    await box.fill(words);
    await press(panel, 'Draft it');
    await expect(
      shown(desk.getByTitle('Student preview').contentFrame(), seen).first(),
    ).toBeVisible();
    await goTo(desk, 'Overview');

    await signIn(phone, student);
    if (tab) await openTab(phone, tab);
    await expect(shown(phone, /Saturday|Reading/).first()).toBeVisible();
    await expect(shown(phone, seen)).toHaveCount(0);
    const notifications = site.db.selectFrom('notification').where('classId', '=', classId);
    expect(await notifications.selectAll().execute()).toEqual([]);

    await openAssistant(desk);
    await panel.getByRole('link', { name: words }).click();
    await expect(desk.getByRole('button', { name: 'Approve' })).toBeVisible();
    await expect(panel).toBeHidden();
    await expectUsable(desk, 'draft');
    await press(desk, 'Approve');
    const approval = desk.getByRole('dialog', { name: /this/ });
    await expect(approval).toContainText(/Saturday.*1 student/);
    await expect(approval).toContainText(time);
    await expectUsable(desk, 'approval');
    await press(approval, 'Approve and send');

    await expect(shown(phone, seen)).toHaveCount(1);
  });
}

test("a failure, a cancellation and a reload all keep the teacher's words", async ({
  site,
  newBrowser,
}) => {
  const desk = await newBrowser(DESKTOP);
  await signInToConsole(desk, (await site.newClassroom()).teacher);
  const { panel, box } = await openAssistant(desk);

  await box.fill('Homework, over the quota');
  await press(panel, 'Draft it');
  await expect(panel.getByRole('alert')).toContainText('The model is busy');
  await expect(box).toHaveValue('Homework, over the quota');

  await box.fill('Homework, never answered');
  await press(panel, 'Draft it');
  await expect(panel.getByRole('status')).toHaveText('Reading your request…');
  await press(panel, 'Cancel');
  await expect(box).toBeEditable();
  await expect(panel.getByRole('alert')).toBeHidden();

  await desk.reload();
  await openAssistant(desk);
  await expect(box).toHaveValue('Homework, never answered');
});

withNoModel('with no model, the assistant says how to set one up', async ({ site, newBrowser }) => {
  const desk = await newBrowser(DESKTOP);
  await signInToConsole(desk, await site.newTeacher());
  const { panel, box } = await openAssistant(desk);
  await expect(panel).toContainText(/DRAFTER_URL.*docs\/assistant\.md/);
  await expect(box).toBeHidden();
});
