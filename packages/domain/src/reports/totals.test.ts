import { totalsOf } from './totals';

test('a term counts what is settled, and rounds its averages half up', () => {
  const totals = totalsOf({
    cells: [['completed', 57, false], ['inProgress', 58, false], ['completed', 0, true], null],
    homework: [
      ['onTime', 100, false],
      ['late', 0, false],
      ['missing', null, false],
      ['due', null, false],
      null,
    ],
    attendance: ['present', 'late', 'absent', 'excused', null],
  });

  expect(totals).toEqual({
    lessons: { done: 2, total: 4, average: 58 },
    homework: { done: 2, total: 3, late: 1, average: 50 },
    attendance: { done: 2, total: 3, present: 1, late: 1, absent: 1, excused: 1 },
  });
});

test('no marks give no average, which is not a zero', () => {
  const { lessons, homework } = totalsOf({ cells: [null], homework: [], attendance: [] });
  expect([lessons.average, homework.average]).toEqual([null, null]);
});
