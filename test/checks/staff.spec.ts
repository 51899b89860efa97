import { testQuestion, withLesson } from '../../apps/server/test/lessons';
import { newPerson } from '../../apps/server/test/cast';
import { acceptInvitation } from '../../dev/people';
import { choose, goTo, signInToConsole } from '../support/console';
import { DESKTOP, expect, test } from '../support/fixtures';
import { createAccount, field, press, shown } from '../support/student-app';

test('a join card leads through sign-up to the class, which next term leaves read-only', async ({
  site,
  newBrowser,
}) => {
  const room = await withLesson(await site.newClassroom(), {
    exercises: [
      testQuestion({ isTest: false, prompt: { text: { en: 'Try this' } } }),
      testQuestion(),
    ],
  });
  const [desk, phone] = [await newBrowser(DESKTOP), await newBrowser()];
  await signInToConsole(desk, room.teacher, `classes/${room.classId}`);
  await desk.getByRole('link', { name: 'Join card' }).click();

  await phone.goto(await field(desk, 'Join link').inputValue());
  await createAccount(phone, site.inbox, newPerson({ displayName: 'Zaynab' }));
  await press(phone, 'Join');
  await shown(phone, 'The letter ba').first().click();
  await expect(phone.getByRole('button', { name: 'Take the test' })).toBeVisible();

  await desk.goBack();
  await choose(desk, 'Manage class', 'Start next term');
  await field(desk, 'Class name').fill('Spring');
  await press(desk, 'Create class');
  await expect(desk.getByRole('heading', { name: 'Spring' })).toBeVisible();
  await expect(desk.getByRole('rowheader')).toHaveText([/Maryam/, /Zaynab/]);

  await expect(phone.getByRole('button', { name: 'Take the test' })).toBeHidden();
  await phone.getByRole('button', { name: 'Try this' }).click();
  await expect(phone.getByRole('button', { name: 'Continue' })).toBeVisible();
  await expect(shown(phone, 'This class has ended.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Check' })).toBeHidden();
});

test('an owner invites a teacher, removes another, and leaves the institute in good hands', async ({
  site,
  newBrowser,
}) => {
  const { teacher: owner, courseId } = await site.newClassroom();
  const leaver = await site.newColleague(owner, { displayName: 'Idris' });
  await leaver.api.classes.createClass({ courseId, name: 'Sunday' });
  const desk = await newBrowser(DESKTOP);
  await signInToConsole(desk, owner);
  await goTo(desk, 'Staff');

  const invited = newPerson({ displayName: 'Safiya' });
  await press(desk, 'Invite a teacher');
  await desk.getByRole('textbox', { name: 'Email' }).fill(invited.email);
  const mail = await site.inbox.mailAfter(() => press(desk, 'Send invitation'), invited.email);
  const heir = await acceptInvitation(site.url, /http\S+#\S+/.exec(mail.text)[0], invited);
  await expect(desk.getByRole('button', { name: 'Actions for Safiya' })).toBeVisible();

  await choose(desk, 'Actions for Idris', 'Remove from staff');
  await field(desk, 'Who takes over').selectOption('Safiya');
  await press(desk, 'Remove from staff');
  await expect(shown(desk, 'Idris is no longer on the staff')).toBeVisible();

  await desk.goto('/console/profile');
  await press(desk, 'Delete account');
  await field(desk, 'Who takes over').selectOption('Safiya');
  await field(desk, 'Your password').fill(owner.password);
  await press(desk, 'Delete for good');
  await expect(shown(desk, 'Your account has been deleted')).toBeVisible();

  expect((await heir.api.staff.staff()).teachers).toMatchObject([
    { isOwner: true, soleClasses: ['Saturday', 'Sunday'] },
  ]);
});
