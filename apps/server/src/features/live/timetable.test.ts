import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { planOf } from '../../../test/live';
import { listenAs } from '../../../test/sockets';
import { refusedWith, startWorld } from '../../../test/world';
import { endIfForgotten } from './open-and-end';

const world = await startWorld();

async function newTimetable() {
  const room = await world.newClassroom();
  const { live } = room.teacher.api;
  return {
    ...room,
    live,
    plan: (details) => live.scheduleSessions(planOf(room, details)),
    onHome: async () =>
      (await room.student.api.classes.home({ studentId: room.studentId })).classes[0].liveSessions,
    async series() {
      const [first] = (await live.comingSessions()).sessions;
      return [first, ...(await live.laterSessions({ sessionId: first.id })).sessions];
    },
  };
}

const startsOf = (sessions) => sessions.map(({ startsAt }) => startsAt.slice(0, 16));
const ago = (minutes) => sql`now() - make_interval(mins => ${minutes})`;

// Paris changes its clocks on 26 March and 29 October 2090.
test.each([
  ['2090-03-25T10:00', ['2090-03-25T09:00', '2090-04-01T08:00']],
  ['2090-10-28T10:00', ['2090-10-28T08:00', '2090-11-04T09:00']],
  ['2090-03-26T02:30', ['2090-03-26T01:30', '2090-04-02T00:30']],
])("a weekly class from %s keeps the institute's hour", async (localStart, instants) => {
  const { plan, series } = await newTimetable();
  await plan({ localStart, weeks: 2 });
  expect(startsOf(await series())).toEqual(instants);
});

test('a time that has passed or does not exist is refused, and a repeat adds nothing', async () => {
  const { plan, live } = await newTimetable();
  expect(await refusedWith(plan({ localStart: '2020-01-01T10:00' }))).toBe('TIME_PASSED');
  expect(await refusedWith(plan({ localStart: '2090-02-30T10:00' }))).toBe('INVALID_INPUT');
  await plan({ weeks: 4 });
  await plan({ weeks: 4 });
  expect((await live.comingSessions()).sessions).toMatchObject([{ laterCount: 3 }]);
});

test('a teacher cancels one class, or a series from one on, and Home follows', async () => {
  const { plan, series, live, onHome, student } = await newTimetable();
  await plan({ weeks: 5 });
  const [first, second, third, fourth] = await series();
  expect(startsOf(await onHome())).toEqual(startsOf([first, second, third]));

  const device = await listenAs(world, student);
  await live.cancelSession({ sessionId: second.id, andLater: false });
  await live.cancelSession({ sessionId: fourth.id, andLater: true });
  await device.hears({ topic: 'live' });
  expect(startsOf(await onHome())).toEqual(startsOf([first, third]));
});

test('opening now, even twice at once, opens the class that is about to start', async () => {
  const { plan, series, live, classId, onHome } = await newTimetable();
  await plan({ weeks: 2 });
  const [{ id }] = await series();
  await world.db
    .updateTable('liveSession')
    .set({ startsAt: ago(-10) })
    .where('id', '=', id)
    .execute();

  const opened = await Promise.all([live.openSession({ classId }), live.openSession({ classId })]);
  expect(opened).toEqual([{ id }, { id }]);
  expect(await onHome()).toMatchObject([{ id, status: 'open' }, { status: 'scheduled' }]);
  const told = world.db.selectFrom('notification').where('subjectId', '=', id).select('kind');
  expect(await told.execute()).toEqual([{ kind: 'live' }]);
});

describe('a room', () => {
  test.each([
    ['stays open while both are there', 'open', { opened: 90, teacher: 0, student: 0 }],
    ['waits for a teacher who has dropped', 'open', { opened: 90, teacher: 10, student: 0 }],
    ['closes once the teacher has gone', 'ended', { opened: 90, teacher: 16, student: 0 }],
    ['closes once the students have gone', 'ended', { opened: 90, teacher: 0, student: 61 }],
    ['closes after eight hours', 'ended', { opened: 481, teacher: 0, student: 0 }],
  ])('%s', async (_, status, minutes) => {
    const { live, classId, teacher, studentId } = await newTimetable();
    const { id: sessionId } = await live.openSession({ classId });
    const { db } = world;
    await db
      .updateTable('liveSession')
      .set({ openedAt: ago(minutes.opened) })
      .where('id', '=', sessionId)
      .execute();
    await db
      .insertInto('participant')
      .values([
        { sessionId, userId: teacher.id, seenAt: ago(minutes.teacher) },
        { sessionId, userId: studentId, seenAt: ago(minutes.student) },
      ])
      .execute();

    await endIfForgotten.perform(world.services, sessionId);
    expect((await live.attendance({ sessionId })).session.status).toBe(status);
  });
});
