import { lessonStanding } from './progress';

const STUDYING = {
  started: true,
  wasCompleted: false,
  completedBlocks: 1,
  totalBlocks: 3,
  hasTest: true,
  testSubmitted: false,
};

test.each([
  ['an unopened lesson is not started', { started: false }, 'notStarted', 0],
  ['progress is the share of blocks viewed', {}, 'inProgress', 33],
  ['the test alone does not complete a lesson', { testSubmitted: true }, 'inProgress', 33],
  ['the blocks alone do not complete it', { completedBlocks: 3 }, 'inProgress', 100],
  ['both complete it', { completedBlocks: 3, testSubmitted: true }, 'completed', 100],
  ['no test counts as done', { completedBlocks: 3, hasTest: false }, 'completed', 100],
  [
    'no blocks count as done',
    { completedBlocks: 0, totalBlocks: 0, testSubmitted: true },
    'completed',
    100,
  ],
  ['a completed lesson stays completed', { wasCompleted: true }, 'completed', 100],
])('%s', (_outcome, facts, status, percent) => {
  expect(lessonStanding({ ...STUDYING, ...facts })).toEqual({ status, percent });
});
