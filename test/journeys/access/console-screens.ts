import { TEACHER } from '../../../dev/sample/people';
import { linkIn } from '../../../dev/stand-ins/inbox';
import { signInToConsole } from '../../support/console';
import { DESKTOP, PHONE } from '../../support/fixtures';
import { expectUsable } from '../../support/usable';
import { exerciseEditors, newLessonScreens } from './console-editors';
import { address, dialog, item, link, tab, until } from './console-steps';
import { inspect } from './inspect';

const doors = (invitation) => ({
  invitation: [`/console/invitation${new URL(invitation).hash}`, until('You are invited')],
  'spent invitation': ['/console/', '/console/invitation#spent', until('no longer works')],
  'sign in, with errors': ['/console/', 'Sign in', until('Fill this in')],
  'ask for a code': ['Email me a code'],
  'enter a code': [
    (page) => page.getByLabel('Email').fill('nobody@example.org'),
    'Send code',
    until('Check your email'),
  ],
});

const SECTIONS = ['Review', 'Homework', 'Messages', 'Live', 'Courses', 'Classes', 'Overview'];
const emptyScreens = Object.fromEntries(SECTIONS.map((name) => [`empty ${name}`, link(name)]));

const workScreens = ({ letters, student, handedIn, due, handedBack }) => ({
  overview: [until('Your classes')],
  assistant: dialog('Assistant'),
  review: link('Review'),
  'marked answer': address(`review/attempts/${handedBack.id}`),
  'homework list': link('Homework'),
  'new homework': dialog('New homework'),
  'hand-ins': address(`homework/${handedIn.id}`),
  'due time': dialog('Move the due time'),
  'a hand-in': dialog((page) => page.getByRole('link', { name: 'Adam' }).click()),
  'homework editor': address(`homework/${due.id}/edit`),
  'pick from the course': dialog('Pick from the course', 'Meet the letters'),
  recipients: dialog('Publish'),
  thread: address(`messages/${letters.id}/${student.id}`),
  'what a question is about': dialog(/^Lesson 2/),
  live: link('Live'),
  schedule: dialog('Schedule a class'),
  'held classes': tab('Attendance'),
  'new register': dialog('Take attendance'),
  register: link(letters.name),
});

const classScreens = ({ letters, circle, student }) => ({
  classes: link('Classes'),
  'new class': dialog('New class'),
  class: link(letters.name),
  "a student's work": dialog(/^Adam, /),
  'code in full screen': dialog('Full screen'),
  "a class's teachers": dialog(item('Manage class', 'Teachers of this class')),
  'next term': dialog(item('Manage class', 'Start next term')),
  'a question before archiving': dialog(item('Manage class', 'Archive class')),
  'missed questions': link('Meet the letters'),
  'join card': [...link(letters.name), ...link('Join card')],
  roster: [...link(letters.name), ...tab('Students')],
  'move a student': dialog(item('Actions for Adam', 'Move to another class')),
  student: link(student.displayName),
  'term report': link('Term report'),
  'hifz week': address(`classes/${circle.id}/hifz`),
  'hifz plan': dialog('Plan for Aisha'),
  'hifz portion': dialog(/^Manzil/),
  hearing: link('Hear students'),
});

const instituteScreens = {
  courses: link('Courses'),
  'new course': dialog('New course'),
  'copy a course': dialog(item('Actions for The Arabic alphabet', 'Copy course')),
  course: link('The Arabic alphabet'),
  'new lesson': dialog('Add lesson'),
  'lesson editor': link('Meet the letters'),
  theme: link('Theme'),
  staff: link('Staff'),
  invite: dialog('Invite a teacher'),
  'hand over': dialog(item('Actions for Sample Colleague', 'Make owner')),
  profile: address('profile'),
  'delete account': dialog('Delete account'),
  'failure to find a page': address('nowhere'),
};

export async function inspectConsole(site, newBrowser, sample) {
  const look = (page, screens) => inspect(page, screens, expectUsable);

  async function atTheSample() {
    const desk = await newBrowser(DESKTOP);
    await signInToConsole(desk, TEACHER);
    await look(desk, { ...workScreens(sample), ...classScreens(sample), ...instituteScreens });
  }

  async function atANewInstitute() {
    const owner = await site.newTeacher();
    const { courses, staff } = owner.api;
    const invited = { email: 'newcomer@example.org', language: 'en' };
    const mail = await site.inbox.mailAfter(() => staff.inviteTeacher(invited), invited.email);
    const desk = await newBrowser({ ...DESKTOP, colorScheme: 'dark' });
    await look(desk, doors(linkIn(mail)));
    await signInToConsole(desk, owner, 'staff');
    await until('Invitations')(desk);
    await look(desk, emptyScreens);

    const course = { title: { en: 'Reading' }, description: {}, language: 'en' };
    const { id: courseId } = await courses.createCourse(course);
    const lesson = await courses.createLesson({ courseId, title: { en: 'First lesson' } });
    // At this width an editor has no preview beside it, which would load again for each screen.
    await desk.setViewportSize(PHONE.viewport);
    await look(desk, newLessonScreens(lesson.id));
  }

  async function inEachEditor() {
    const phone = await newBrowser(PHONE);
    await signInToConsole(phone, TEACHER);
    await look(phone, exerciseEditors(sample));
  }

  await Promise.all([atTheSample(), atANewInstitute().then(inEachEditor)]);
}
