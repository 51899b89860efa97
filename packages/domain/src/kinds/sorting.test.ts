import { fractionOf, problemsOf, verdictsOf } from '../../test/marks';
import { samples } from '../../test/samples';
import { linked } from '../../test/samples/sample';
import { sorting } from './sorting';

const { exercise } = samples.sorting;
const { items, targets } = exercise.question;

test('an item put into every group counts only in the first', () => {
  const links = items.flatMap((item) =>
    targets.map(({ id }) => ({ itemId: item.id, targetId: id })),
  );
  expect(fractionOf('sorting', exercise, { links })).toBe('2/4');
});

test('items left unsorted are wrong, and leave the answer incomplete', () => {
  const answer = linked({ shams: 'sun', nur: 'nowhere' });
  expect(sorting.isComplete(exercise.question, answer)).toBe(false);
  expect(verdictsOf('sorting', exercise, answer)).toEqual({
    shams: 'right',
    nur: 'wrong',
    qamar: 'wrong',
    bayt: 'wrong',
  });
});

test('deleting a group that holds items blocks publishing', () => {
  const content = { ...exercise, question: { items, targets: targets.slice(1) } };
  expect(problemsOf('sorting', content)).toEqual(['tooFewGroups', 'unplacedItem']);
});
