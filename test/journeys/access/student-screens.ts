import { STUDENT } from '../../../dev/sample/people';
import { PHONE } from '../../support/fixtures';
import { signIn } from '../../support/student-app';
import { inspect } from './inspect';

const studentDoors = {
  welcome: ['/welcome'],
  'sign in': ['/welcome/sign-in', 'Sign in'],
  'sign up': ['/welcome/sign-up'],
  'sign in by code': ['/welcome/code'],
  'reset password': ['/welcome/reset'],
  privacy: ['/privacy'],
  'delete account': ['/delete-account'],
};

function studentScreens(sample) {
  const { letterLessons, suraLessons, handedIn, due, handedBack, coming } = sample;
  const letters = `/classes/${sample.letters.id}`;
  const hifz = `/classes/${sample.circle.id}/hifz`;
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/London' });
  return {
    home: ['/'],
    'homework list': ['/homework'],
    messages: ['/messages'],
    progress: ['/progress'],
    profile: ['/profile'],
    'add a child': ['/profile', 'Add a child'],
    'sign out': ['/profile', 'Sign out'],
    join: ['/join'],
    'unsent work': ['/unsent'],
    course: [letters],
    'letters lesson': [letterLessons[0].path],
    'Quran lesson': [suraLessons[1].path],
    'ask teacher': [suraLessons[1].path, 'Ask teacher'],
    result: [`${letterLessons[0].path}/result`],
    'before a test': [`${letterLessons[3].path}/test`],
    test: [`${letterLessons[3].path}/test`, 'Start test'],
    'test overview': [`${letterLessons[3].path}/test`, 'All questions'],
    'due homework': [`${letters}/homework/${due.id}`],
    'homework exercise': [`${letters}/homework/${due.id}`, 'Start'],
    'corrected homework': [`${letters}/homework/${handedIn.id}`],
    thread: [`${letters}/messages`],
    corrections: ['/corrections'],
    correction: [`${letters}/corrections/${handedBack.id}`],
    redo: [`${letters}/corrections/${handedBack.id}/redo`],
    'live class': [`${letters}/live/${coming.id}`],
    hifz: [hifz],
    'hifz map': [`${hifz}/map`],
    portion: [`${hifz}/${today}/sabaq`],
    'portion recorder': [`${hifz}/${today}/sabaq/record`],
  };
}

const exerciseScreens = ({ oneOfEachKind }) =>
  Object.fromEntries(oneOfEachKind.map(({ kind, path }) => [kind, [path]]));

export async function inspectStudentApp(newBrowser, sample) {
  async function asStudent(doors, screens) {
    const app = await newBrowser(PHONE);
    await inspect(app, doors);
    await signIn(app, STUDENT);
    await inspect(app, screens);
  }

  await Promise.all([
    asStudent({}, studentScreens(sample)),
    asStudent(studentDoors, exerciseScreens(sample)),
  ]);
}
