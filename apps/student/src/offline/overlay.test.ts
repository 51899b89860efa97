import fc from 'fast-check';
import { homeCard, lessonProgress, saturday, sitting, viewing } from '../../test/family';
import { cardWithLessons, lessonWithWork, withPendingWork } from './overlay';

const alif = lessonProgress('alif', { totalBlocks: 3 });

test.each([
  ['opening it', [viewing()], 'inProgress', 0],
  ['two of three blocks', [viewing('a'), viewing('a', 'b')], 'inProgress', 67],
  ['every block but no test', [viewing('a', 'b', 'c')], 'inProgress', 100],
  ['the test but one block', [viewing('a'), sitting], 'inProgress', 33],
  ['every block and the test', [viewing('a', 'b', 'c'), sitting], 'completed', 100],
])('a lesson stands where the server would put it after %s', (_, writes, status, percent) => {
  expect(lessonWithWork(alif, writes)).toMatchObject({ status, percent });
});

test("one lesson's work leaves another alone", () => {
  const ba = lessonProgress('ba');
  expect(lessonWithWork(ba, [viewing('a'), sitting])).toBe(ba);
});

test('work that the server has already counted changes nothing when laid over again', () => {
  const blocks = fc.subarray(['a', 'b', 'c', 'since-deleted']).map((ids) => viewing(...ids));
  fc.assert(
    fc.property(fc.array(fc.oneof(blocks, fc.constant(sitting))), (writes) => {
      const once = lessonWithWork(alif, writes);
      expect(lessonWithWork(once, writes)).toEqual(once);
      expect(once.completedBlocks).toBeLessThanOrEqual(3);
    }),
  );
});

test('a refused test is flagged, and completes nothing', () => {
  const pending = [
    { ...viewing('a', 'b', 'c'), status: 'waiting' },
    { ...sitting, status: 'refused' },
  ];
  expect(withPendingWork(alif, pending)).toMatchObject({ status: 'inProgress', unsent: 'refused' });
});

test('a card moves on to the first lesson left, but an older list never moves it back', () => {
  const lessons = [lessonProgress('alif', { status: 'completed' }), lessonProgress('ba')];
  const card = homeCard(saturday);
  expect(cardWithLessons(card, lessons)).toMatchObject({
    completedCount: 1,
    nextLesson: { id: 'ba' },
  });

  const finished = { ...card, completedCount: 2, nextLesson: null };
  expect(cardWithLessons(finished, lessons)).toBe(finished);
});
