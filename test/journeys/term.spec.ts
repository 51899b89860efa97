import { readFile } from 'node:fs/promises';
import { newPerson } from '../../apps/server/test/cast';
import { handIn, inDays, withHomework } from '../../apps/server/test/homework';
import { openLesson, RIGHT, sitTest } from '../../apps/server/test/lessons';
import { newDevice } from '../../dev/people';
import { takeRegister } from '../../dev/registers';
import { choose, goTo, signInToConsole } from '../support/console';
import { DESKTOP, expect, test } from '../support/fixtures';
import { box, button, publish } from '../support/lesson-editor';
import { field, press, shown } from '../support/student-app';

const QUIZ = ['باب means door. {TRUE}', 'The word بيت means {=house} in English.'].join('\r\n\r\n');

const idInAddress = (page) => page.url().split('/').at(-1);
const link = (page, name) => page.getByRole('link', { name });

async function apiOf(site, { email, password }) {
  const client = newDevice(site.url, 'console');
  const signIn = { email, password, app: 'console', delivery: 'body' };
  await client.session.begin(await client.auth.signIn(signIn));
  return client;
}

async function sitQuiz(room, value, text) {
  const { pieces } = (await openLesson(room)).exercises[1].question;
  const { id } = pieces.find((piece) => piece.text === null);
  await sitTest(room, [{ value }, { fields: [{ id, text }] }]);
}

test("journey term: from inviting a teacher and importing a quiz to the reports and next term's class", async ({
  site,
  newBrowser,
}) => {
  const owner = await site.newTeacher();
  const course = {
    title: { en: 'First words', ar: 'كلماتي الأولى' },
    description: {},
    language: 'en',
  };
  const { id: courseId } = await owner.api.courses.createCourse(course);
  const invited = newPerson({ displayName: 'Safiya' });
  const [office, desk] = [await newBrowser(DESKTOP), await newBrowser(DESKTOP)];
  const dialog = desk.getByRole('dialog');

  await test.step('the owner invites a teacher', async () => {
    await signInToConsole(office, owner, 'staff');
    await press(office, 'Invite a teacher');
    await office.getByRole('textbox', { name: 'Email' }).fill(invited.email);
    const mail = await site.inbox.mailAfter(() => press(office, 'Send invitation'), invited.email);
    await desk.goto(/http\S+#\S+/.exec(mail.text)[0]);
    await box(desk, 'Your name').fill(invited.displayName);
    await desk.getByRole('textbox', { name: /password/i }).fill(invited.password);
    await press(desk, 'Accept invitation');
  });

  const lessonId = await test.step('who imports a quiz from Moodle', async () => {
    await goTo(desk, 'Courses');
    await link(desk, 'First words').click();
    await button(desk, 'Add lesson').first().click();
    await box(dialog, 'Lesson title').fill('At home');
    await press(dialog, 'Create lesson');
    await press(desk, 'Import test questions');
    const file = { name: 'quiz.txt', mimeType: 'text/plain', buffer: Buffer.from(QUIZ) };
    await dialog.locator('input[type=file]').setInputFiles(file);
    await press(dialog, 'Add 2 exercises');
    await publish(desk);
    return idInAddress(desk);
  });

  const classId = await test.step('and teaches a class for a term', async () => {
    await goTo(desk, 'Classes');
    await button(desk, 'New class').first().click();
    await box(dialog, 'Class name').fill('Autumn');
    await press(dialog, 'Create class');
    await expect(shown(desk, 'No students yet')).toBeVisible();
    const code = await desk.getByText(/^\w{4}-\w{4}$/).innerText();

    const teacher = await apiOf(site, invited);
    const room = { teacher, courseId, lessonId, classId: idInAddress(desk) };
    const [maryam, yusuf] = await Promise.all([
      site.newStudent({ code, displayName: 'مريم', language: 'ar' }),
      site.newStudent({ code, displayName: 'Yusuf' }),
      site.newStudent({ code, displayName: '=1+1', language: 'fr' }),
    ]);
    await sitQuiz({ ...room, student: maryam }, true, 'home');
    await sitQuiz({ ...room, student: yusuf }, false, 'home');
    await handIn(await withHomework({ ...room, student: maryam }, { dueAt: inDays(1) }), [RIGHT]);
    for (const days of [-9, -2]) await takeRegister(room, { present: [maryam.id] }, days);
    await desk.reload();
    return room.classId;
  });

  await test.step('the table says who needs help, and a name opens their page', async () => {
    await press(desk, 'May need help (2)');
    await expect(desk.getByRole('rowheader')).toHaveText([
      /=1\+1.*Absent from 2 classes/,
      /Yusuf.*1 test under 50%.*Absent from 2 classes/,
    ]);
    await link(desk, 'Yusuf').click();
    await expect(desk.getByRole('definition')).toHaveText(['1 of 1', '0%', '–', '0 of 2']);
    await link(desk, 'Autumn').click();
  });

  await test.step("a lesson's chart shows an answer that deserved its mark", async () => {
    await link(desk, 'At home').click();
    await press(desk, 'Question 2, Missed by 2 of 2');
    const commonest = desk.getByRole('list', { name: 'Commonest wrong answers' });
    await expect(commonest).toHaveText(/2 students.*home.*house/);
    await press(commonest, 'Accept for everyone');
    await press(dialog, 'Accept for everyone');
    await expect(button(desk, 'Question 2, Missed by 0 of 2')).toBeVisible();
    await link(desk, 'Autumn').click();
  });

  await test.step('the gradebook keeps its Arabic, and holds no formula', async () => {
    const saving = desk.waitForEvent('download');
    await choose(desk, 'Reports', 'Gradebook for Excel');
    const [heading, ...rows] = (await readFile(await (await saving).path(), 'utf8')).split('\r\n');
    expect(heading).toMatch(/^\ufeff"Student",.*,"1\. At home","Homework · /);
    expect(rows).toEqual([
      `"'=1+1","In the class",0,,0,0,0,,0,0,2,0,,"Not due yet"`,
      '"Yusuf","In the class",1,50,0,0,0,,0,0,2,0,50,"Not due yet"',
      '"مريم","In the class",1,100,1,0,0,100,2,0,0,0,100,100',
    ]);
  });

  await test.step('each family gets one sheet, in its own language', async () => {
    await choose(desk, 'Reports', 'Term reports');
    await desk.getByRole('combobox', { name: 'Student' }).selectOption('مريم');
    await box(desk, 'Your remark').fill('أحسنتِ يا مريم');
    await expect(desk.getByRole('status').filter({ hasText: /^Saved$/ })).toBeVisible();
    await desk.reload();

    // No test can answer the browser's own dialog, so the PDF is made without it.
    await desk.evaluate(() => void (window.print = () => (window.wasPrinted = true)));
    await press(desk, 'Print the whole class (3)');
    await desk.waitForFunction(() => window.wasPrinted);
    await desk.emulateMedia({ media: 'print' });
    await expect(desk.getByRole('article')).toHaveText([
      /Bulletin.*=1\+1/,
      /Term report.*Yusuf.*Test average50%/,
      /تقرير الفصل الدراسي.*كلماتي الأولى.*أحسنتِ يا مريم/,
    ]);
    const pdf = await desk.pdf({ format: 'A4' });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
    await desk.emulateMedia({ media: 'screen' });
  });

  await test.step("which the owner, who doesn't teach them, can't open", async () => {
    await office.goto(`/console/classes/${classId}/reports`);
    await expect(office.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  });

  await test.step('next term begins with the same students, and no old absences', async () => {
    await link(desk, 'Autumn').click();
    await choose(desk, 'Manage class', 'Start next term');
    await field(desk, 'Class name').fill('Spring');
    await press(desk, 'Create class');
    await expect(desk.getByRole('heading', { name: 'Spring' })).toBeVisible();
    await expect(desk.getByRole('rowheader')).toHaveText(['=1+1', 'Yusuf', 'مريم']);
  });
});
