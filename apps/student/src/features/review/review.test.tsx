import { recitedLines } from '@icc/domain';
import { act, screen } from '@testing-library/react-native';
import { launchApp, rememberAccount } from '../../../test/app';
import { repliesFor } from '../../../test/family';
import { practised } from '../../../test/lessons';
import { loadSound, pass } from '../../../test/phone';
import { tap, type } from '../../../test/play';
import { scriptServer } from '../../../test/server';

const CORRECTION = '/classes/saturday/corrections/mine';
const sound = (mediaId) => ({ mediaId, durationMs: 10_000 });

const corrected = (exercise, answer, said) => ({
  exercise,
  source: { type: 'practice', id: 'alif', title: { en: 'Lesson alif' } },
  attempt: {
    id: 'mine',
    take: 1,
    answer,
    status: said.isHandedBack ? 'handedBack' : 'graded',
    outcome: said.isHandedBack ? 'handedBack' : 'right',
    parts: [],
    feedback: {
      id: 'said',
      teacherName: 'Amina',
      grade: null,
      text: '',
      voice: null,
      pins: [],
      ...said,
    },
  },
});

const mediaLinks = ({ ids }) => ({
  expiresInSeconds: 600,
  links: ids.map((id) => ({ id, path: `/media/${id}`, bytes: 1, extension: null })),
});

async function open(item) {
  const server = scriptServer({
    ...repliesFor(),
    mediaLinks,
    correctedItem: () => ({ item }),
    seeFeedback: () => ({}),
    redoAttempt: () => ({ item: null }),
  });
  await rememberAccount();
  await launchApp(CORRECTION);
  await screen.findByText('Amina');
  return server;
}

async function restart() {
  screen.unmount();
  await launchApp(CORRECTION);
  await screen.findByText('Amina');
}

const sent = ({ calls }, route) =>
  calls.filter(({ name }) => name === route).map(({ input }) => input);

test("a correction shows the teacher's words, plays their voice, and is reported as seen", async () => {
  const said = { grade: 1, text: 'Well written.', voice: sound('reply') };
  const server = await open(corrected(practised('writtenAnswer'), { text: 'Mine' }, said));
  expect(screen.getByText('Well written.')).toBeOnTheScreen();

  await tap('button', 'Play');
  await pass(10);
  expect((await loadSound()).uri).toBe('https://school.test/media/reply');
  expect(sent(server, 'seeFeedback')).toMatchObject([{ studentId: 'maryam', feedbackId: 'said' }]);
});

test("a pinned word plays the student's own moment, then the teacher", async () => {
  const exercise = practised('listenRepeat');
  const [[word]] = recitedLines(exercise);
  const pin = { id: 'pin', word, atMs: 4_000, category: 'vowel', text: '', voice: sound('note') };
  await open(corrected(exercise, { recording: sound('take') }, { grade: 1, pins: [pin] }));

  await tap('link', word.text);
  await pass(10);
  const own = await loadSound();
  expect([own.uri, own.status.currentTime]).toEqual(['https://school.test/media/take', 1.5]);

  await act(async () => own.report({ currentTime: 5 }));
  await pass(10);
  expect((await loadSound()).uri).toBe('https://school.test/media/note');
});

test('work that is done again offline survives a restart, and arrives once', async () => {
  const item = corrected(practised('writtenAnswer'), { text: 'First' }, { isHandedBack: true });
  const server = await open(item);
  server.isReachable = false;
  await tap('button', 'Do it again');
  await screen.findByDisplayValue('First');
  await type('Your answer', 'Second');
  await tap('button', /^Send/);

  await restart();
  expect(screen.getByText(/Your new answer is saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Do it again')).toBeNull();

  server.isReachable = true;
  await pass(120_000);
  expect(sent(server, 'redoAttempt')).toMatchObject([
    { attemptId: 'mine', take: 2, answer: { text: 'Second' } },
  ]);
});
