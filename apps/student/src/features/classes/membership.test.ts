import { createClient } from '@icc/api';
import { joinedClass, repliesFor, saturday, sitting } from '../../../test/family';
import { entries } from '../../../test/memory-storage';
import { scriptServer } from '../../../test/server';
import { openStudent } from '../../offline';
import { homeRead, leaveClass } from './membership';

jest.useFakeTimers();

const copiesOf = (title) => [...entries.values()].filter((copy) => copy.includes(title)).length;

async function inTwoClasses() {
  const sunday = joinedClass('sunday', 'Short suras');
  const server = scriptServer(repliesFor([saturday, sunday]));
  const student = openStudent(
    createClient({ serverUrl: 'https://school.test', app: 'student' }),
    'maryam',
  );
  const { cache, reads } = student;
  const all = [reads.home(), reads.progress(), reads.course('saturday'), reads.course('sunday')];
  await Promise.all(all.map(cache.fetchAhead));
  await student.outbox.add(sitting);
  return { server, student, sunday };
}

test("leaving removes every copy of that class, and neither another's nor unsent work", async () => {
  const { student } = await inTwoClasses();
  await leaveClass(student, 'saturday');

  expect(copiesOf('First steps in Arabic')).toBe(0);
  expect(copiesOf('Short suras')).toBe(3);
  expect(await student.store('outbox').keys()).toHaveLength(1);
});

test('leaving with no network changes nothing', async () => {
  const { server, student } = await inTwoClasses();
  server.isReachable = false;

  await expect(leaveClass(student, 'saturday')).rejects.toThrow('could not be reached');
  expect(copiesOf('First steps in Arabic')).toBe(3);
});

test('a class that has gone from Home, as after a removal, loses its copies too', async () => {
  const { server, student, sunday } = await inTwoClasses();
  server.handlers = repliesFor([sunday]);
  await student.cache.fetchAhead(homeRead(student));

  expect(copiesOf('First steps in Arabic')).toBe(0);
  expect(copiesOf('Short suras')).toBe(3);
});
