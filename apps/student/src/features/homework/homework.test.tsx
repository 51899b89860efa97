import { screen } from '@testing-library/react-native';
import { launchApp, rememberAccount } from '../../../test/app';
import { homeCard, repliesFor, saturday } from '../../../test/family';
import { practised } from '../../../test/lessons';
import { tap, type } from '../../../test/play';
import { refuse, scriptServer } from '../../../test/server';
import { withEdits } from './sitting';

const DETAIL = '/classes/saturday/homework/dots';
const due = {
  id: 'dots',
  classId: 'saturday',
  title: { en: 'Count the dots' },
  dueAt: '2098-01-01T18:00:00.000Z',
  exerciseCount: 2,
};
const exercises = [practised('trueFalse', { key: { value: true } }), practised('writtenAnswer')];
const homework = {
  ...due,
  class: saturday,
  revisionId: 'dots-1',
  instructions: {},
  exercises,
  items: [],
};

async function restart(path) {
  screen.unmount();
  await launchApp(path);
}

/** Answers the first exercise wrongly, restarts, and hands in without the second. */
async function handInWith(submitHomework) {
  const home = () => ({
    ...repliesFor().home(),
    classes: [{ ...homeCard(saturday), dueHomework: [due] }],
  });
  const server = scriptServer({ ...repliesFor(), home, homework: () => homework });
  server.handlers.submitHomework = (sent) => submitHomework(sent, server);
  await rememberAccount();
  await launchApp('/');
  await screen.findByText('Count the dots');
  await tap('link', /Count the dots/);
  await screen.findByText('Start');
  await tap('button', 'Start');
  await screen.findByText('1 of 2');
  await tap('radio', 'False');
  await tap('button', 'Check');
  // In the moment between the feedback and the marks.
  await tap('radio', /^True/);

  await restart(DETAIL);
  await screen.findByText('Continue');
  await tap('button', 'Hand in', 'Hand in now');
  return server;
}

test('a refused hand-in keeps the first answers, offers a retry, and is no longer due', async () => {
  const server = await handInWith(refuse('NOT_FOUND'));
  expect(await screen.findByText('Not sent – retry')).toBeOnTheScreen();
  expect(server.calls.find(({ name }) => name === 'submitHomework').input).toMatchObject({
    homeworkRevisionId: 'dots-1',
    answers: [{ answer: { value: false } }, { answer: null }],
  });

  await restart('/');
  await screen.findByText('First steps in Arabic');
  expect(screen.queryByText('Count the dots')).toBeNull();
});

test('an accepted hand-in still shows its score if the network drops at once', async () => {
  await handInWith(({ id }, server) => {
    server.isReachable = false;
    const finishedAt = '2098-01-02T09:00:00.000Z';
    return { submission: { id, finishedAt, score: { percent: 0, isFinal: true } } };
  });
  await screen.findByText('Your score');
  await restart(DETAIL);
  expect(await screen.findByText('Handed in late')).toBeOnTheScreen();
});

test('a question asked from a homework names it and the exercise', async () => {
  const askQuestion = jest.fn(() => ({ history: null }));
  scriptServer({ ...repliesFor(), homework: () => homework, askQuestion });
  await rememberAccount();
  await launchApp(DETAIL);
  await tap('button', 'Start');
  await screen.findByText('1 of 2');
  await tap('button', 'Ask teacher');
  await type('Your question', 'Which dots?');
  await tap('button', 'Send');

  await screen.findByText(/Question sent/);
  expect(askQuestion.mock.calls).toMatchObject([
    [{ body: 'Which dots?', homeworkRevisionId: 'dots-1', exerciseId: 'trueFalse' }],
  ]);
});

test("a teacher's edit reaches a homework in progress, unless it would cost an answer", () => {
  const sitting = { id: 'mine', homeworkId: 'dots', homeworkRevisionId: 'dots-1', exercises };
  const edited = { revisionId: 'dots-2', exercises: [exercises[0], practised('numeric')] };
  const afterAnswering = ({ revisionId }) =>
    withEdits(sitting, edited, (key) => (key.endsWith(revisionId) ? { answer: {} } : undefined));

  expect(afterAnswering(exercises[0])).toMatchObject({
    homeworkRevisionId: 'dots-2',
    exercises: edited.exercises,
  });
  expect(afterAnswering(exercises[1])).toBe(sitting);
});
