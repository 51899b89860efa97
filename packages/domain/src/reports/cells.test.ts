import { briefCell, fullCell } from './cells';

test('every cell is the same after travelling in brief', () => {
  const cells = ['completed', 'inProgress'].flatMap((status) =>
    [null, 0, 1, 100].flatMap((score) => [true, false].map((awaits) => [status, score, awaits])),
  );
  const sent = JSON.stringify([null, ...cells].map(briefCell));

  expect(JSON.parse(sent).map(fullCell)).toEqual([null, ...cells]);
  expect(briefCell(['completed', 0, false])).toBe(0);
});
