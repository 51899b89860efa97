import { randomUUID } from 'node:crypto';
import { KINDS } from '@icc/domain';

const tab = (name) => (page) => page.getByRole('tab', { name }).first().click();
const toggle = (name) => (page) => page.getByRole('switch', { name }).click();
const link = (name) => (page) => page.getByRole('link', { name }).click();
const until = (name) => (page) => page.getByRole('button', { name }).waitFor();
const write = (text) => (page) => page.getByRole('textbox').fill(text);
const offline = (page) => page.context().setOffline(true);

async function close(page) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

export const doors = {
  welcome: ['/welcome'],
  'sign in': ['/welcome/sign-in', 'Sign in'],
  'sign in by code': ['Send me a code instead'],
  'reset password': ['Back', 'I forgot my password'],
  'sign up': ['/welcome/sign-up'],
  'code from the email': [
    write(`${randomUUID()}@example.org`),
    'Send the code',
    until('Create my account'),
  ],
  privacy: ['/privacy'],
  'delete account': ['/delete-account'],
  'failure to find a page': ['/nowhere'],
};

/** Of someone who is in no class yet. */
export const emptyScreens = {
  'first steps': [],
  'no homework': [tab('Homework')],
  'no messages': [tab('Messages')],
  'no progress': [tab('Progress')],
  'no corrections': ['/corrections'],
  'refused class code': ['/join/ABCD2345', 'Join'],
  'failure to find a class': [`/classes/${randomUUID()}`],
};

export const familyScreens = {
  'who is studying': [],
  'PIN pad': ['Sami'],
  'forgotten PIN': ['I forgot my PIN'],
  "a child's home": [close, 'Back', 'Layla'],
  "a child's profile": [tab('Profile')],
  'set a PIN': ['Set a PIN'],
  'remove a child': [close, 'Remove'],
  'empty thread': [close, tab('Messages'), link(/Wednesday club/)],
  'message on its way': [offline, write('Is this right?'), 'Send'],
  'home with unsent work': ['Back', tab('Home'), until('See unsent work')],
  'unsent work': ['See unsent work'],
};

export function studyScreens(sample) {
  const { letterLessons, suraLessons, handedIn, due, handedBack, coming } = sample;
  const letters = `/classes/${sample.letters.id}`;
  const hifz = `/classes/${sample.circle.id}/hifz`;
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/London' });
  return {
    home: [],
    'homework list': [tab('Homework')],
    messages: [tab('Messages')],
    progress: [tab('Progress')],
    corrections: ['Corrections'],
    profile: ['Back', tab('Profile')],
    'change name': ['Change name'],
    'leave a class': [close, 'Leave'],
    'add a child': [close, 'Add a child'],
    'download data': [close, 'Download my data'],
    'sign out': [close, 'Sign out'],
    'nothing unsent': [close, 'Everything is sent'],
    course: [letters],
    'download a course': ['Download course', until('Cancel')],
    'letters lesson': [letterLessons[0].path],
    'Quran lesson': [suraLessons[1].path],
    'ask teacher': ['Ask teacher'],
    result: [`${letterLessons[0].path}/result`],
    'due homework': [`${letters}/homework/${due.id}`],
    'homework exercise': ['Start'],
    'corrected homework': [`${letters}/homework/${handedIn.id}`],
    thread: [`${letters}/messages`],
    correction: [`${letters}/corrections/${handedBack.id}`],
    redo: ['Do it again'],
    'live class': [`${letters}/live/${coming.id}`],
    'hifz week': [hifz],
    'hifz map': [`${hifz}/map`],
    'a juz': [/30/],
    portion: [`${hifz}/${today}/sabaq`],
    'hidden portion': [toggle('First words')],
    'portion recorder': [`${hifz}/${today}/sabaq/record`],
  };
}

/** What a kind opens over its question, and the steps that put it away. */
const OPENED = {
  dictation: { open: ['Arabic keyboard'], close: ['Arabic keyboard'] },
  tajweedSpotting: { open: [/^ش/], close: [close] },
};

export function exerciseScreens({ practice, path }) {
  const marked = practice.map(({ id, kind }, place) => [
    `marked ${kind}`,
    [place ? 'Continue' : `${path}/exercises/${id}`],
  ]);
  const asked = KINDS.flatMap((kind, place) => [
    [kind, place ? [...(OPENED[KINDS[place - 1]]?.close ?? []), 'Next'] : ['Start test']],
    ...(kind in OPENED ? [[`${kind} in use`, OPENED[kind].open]] : []),
  ]);
  return {
    ...Object.fromEntries(marked),
    'before a test': [`${path}/test`],
    ...Object.fromEntries(asked),
    'test overview': ['Review'],
    'send a test': ['Send test'],
    'test on its way': [offline, 'Send now', until('Done')],
  };
}
