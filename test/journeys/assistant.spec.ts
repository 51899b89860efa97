import { readdir } from 'node:fs/promises';
import { withLesson } from '../../apps/server/test/lessons';
import { prose } from '../../dev/lessons';
import { HEARD, openAssistant, test } from '../support/assistant';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect } from '../support/fixtures';
import { press, shown, signIn } from '../support/student-app';

test("journey assistant: a voice note becomes homework on a student's Home", async ({
  site,
  models,
  newBrowser,
}) => {
  const blocks = [prose({ en: 'The letter ba has one dot. The letter ta has two dots.' })];
  const { teacher, student, studentId, courseId, classId } = await withLesson(
    await site.newClassroom(),
    { blocks },
  );
  for (const name of ['Saturday evening', 'Sunday'])
    await teacher.api.classes.createClass({ courseId, name });
  const phone = await newBrowser();
  const desk = await newBrowser({
    ...DESKTOP,
    permissions: ['microphone'],
    timezoneId: 'Asia/Karachi',
  });
  await Promise.all([signIn(phone, student), signInToConsole(desk, teacher, `classes/${classId}`)]);
  const { panel, box } = await openAssistant(desk);

  await test.step('the teacher speaks, and corrects what was heard', async () => {
    await expect(panel).toContainText('In view: Saturday · Reading');
    await expect(panel).toContainText(`go to scripted (${new URL(models.url).host})`);
    await press(panel, 'Record a voice note');
    await expect(panel).toContainText(/0:(0[1-9]|[1-5]\d)\D*Stop/);
    await panel.getByRole('button', { name: 'Stop' }).click();
    await expect(box).toHaveValue(HEARD);

    const { file, language } = models.requests.find(({ path }) => path === '/inference').body;
    const wav = await file.arrayBuffer();
    expect([language, new DataView(wav).getUint32(24, true)]).toEqual(['en', 16_000]);
    expect(new Int16Array(wav, 44).some((sample) => sample > 1_000)).toBe(true);
    const stored = await readdir(site.folder, { recursive: true, withFileTypes: true });
    expect(stored.filter((entry) => entry.isFile())).toEqual([]);

    await box.fill(HEARD.replace('fry day', 'Friday'));
    await press(panel, 'Draft it');
  });

  await test.step('they edit the draft, mend a misquote and ask for a change', async () => {
    await desk.getByLabel('Homework title').fill('For Friday');
    await desk.getByRole('textbox', { name: 'Instructions' }).fill('Begin with قل هو الله واحد');
    await expect(desk.getByRole('alert')).toContainText('close to Al-Ikhlas 1');
    await press(desk, 'Use the verified text');
    const { passage } = await teacher.api.quran.passage({ sura: 112, from: 1, to: 1 });
    await expect(desk.getByRole('textbox', { name: 'Instructions' })).toHaveValue(
      `Begin with ${passage.ayat[0].text}`,
    );

    await desk.getByLabel('Ask for a change').fill('Add al-Falaq by heart');
    await press(desk, 'Change it');
    await expect(shown(desk, 'Al-Falaq 1–5')).toBeVisible();
  });

  await test.step('approval shows who and when, and sends it once', async () => {
    await press(desk, 'Approve');
    const approval = desk.getByRole('dialog', { name: 'Send this homework?' });
    await expect(approval).toContainText(/Friday.* at 18:00.*Europe\/Paris/);
    await expect(approval.getByRole('checkbox', { name: 'Saturday', checked: true })).toHaveCount(
      2,
    );
    await expect(approval.getByRole('checkbox', { name: 'Sunday' })).not.toBeChecked();
    await expect(shown(phone, 'For Friday')).toBeHidden();

    await approval.getByRole('button', { name: 'Approve and send' }).dblclick();
    await expect(desk.getByText('0 of 1 handed in')).toBeVisible();
    await expect(shown(phone, 'For Friday')).toBeVisible();
    const { homework } = await student.api.homework.homeworkForUser({ studentId });
    expect(homework).toMatchObject([{ exerciseCount: 4 }]);
  });
});
