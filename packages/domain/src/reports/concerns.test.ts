import { concernsAbout } from './concerns';

const tests = (...scores) => scores.map((score) => ['completed', score, false]);

test.each([
  ['a newcomer', {}, []],
  ['exactly half marks', { cells: tests(50, 50) }, []],
  ['a poor test, since bettered', { cells: tests(20, 70) }, []],
  ['poor tests long ago', { cells: tests(10, 10, 10, 60, 60) }, []],
  ['a score that awaits the teacher', { cells: [['completed', 0, true]] }, []],
  ['a poor latest test', { cells: [...tests(90, 49), null] }, [{ kind: 'lowScores', count: 1 }]],
  ['two poor tests in three', { cells: tests(0, 40, 90) }, [{ kind: 'lowScores', count: 2 }]],
  ['one homework missed', { homework: [1, 1] }, []],
  ['half the homework missed', { homework: [2, 4] }, [{ kind: 'missingHomework', count: 2 }]],
  ['two absences from a daily class', { classes: [2, 20] }, []],
  ['a third of the classes missed', { classes: [3, 9] }, [{ kind: 'absences', count: 3 }]],
  ['thirteen idle days', { idleDays: 13.9 }, []],
  ['twenty idle days', { idleDays: 20 }, [{ kind: 'stalled', count: 2 }]],
])('%s gives the right concerns', (_name, signs, concerns) => {
  expect(concernsAbout({ cells: [], idleDays: 0, ...signs })).toEqual(concerns);
});
