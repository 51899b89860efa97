import { contract } from '@icc/api';
import { beforeAll, expect, test } from 'vitest';
import { compare } from '../bench/routes/compare';
import { timeRoutes } from '../bench/routes/time-routes';

// One week of `npm run bench -- --routes`, in a school of a few. Its times are left unread.

let rows;

beforeAll(async () => {
  const size = { students: 3, lessons: 2 };
  const weeks = { warmUp: 0, timed: 1 };
  rows = compare(await timeRoutes({ seed: 1, size, scales: [1, 10], weeks }));
}, 300_000);

test('the benchmark calls every route of the contract', () => {
  const called = rows.map(({ route }) => route);
  const declared = Object.values(contract).flatMap(Object.keys);
  expect(declared.filter((route) => !called.includes(route))).toEqual([]);
});

test('no route sends more queries for ten times the classes, students and history', () => {
  expect(rows.filter(({ asksMore }) => asksMore)).toEqual([]);
});
