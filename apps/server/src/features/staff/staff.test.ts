import { once } from 'node:events';
import { SOCKET_UNAUTHORIZED } from '@icc/api';
import { describe, expect, test } from 'vitest';
import { acceptInvitation } from '../../../../../dev/people';
import { withHomework } from '../../../test/homework';
import { leftovers } from '../../../test/leftovers';
import {
  openLesson,
  RIGHT,
  sitTest,
  testQuestion,
  withLesson,
  workOf,
} from '../../../test/lessons';
import { correctedItem, grade } from '../../../test/review';
import { listenAs } from '../../../test/sockets';
import { credentialsOf, newPerson, refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const staffOf = ({ api }) => api.staff.staff();

async function invitationLink(owner, { email }) {
  const invite = () => owner.api.staff.inviteTeacher({ email, language: 'en' });
  return /http\S+#\S+/.exec((await world.inbox.mailAfter(invite, email)).text)[0];
}

/** A class with one sitting, whose only teacher is not the institute's owner. */
async function school() {
  const room = await withLesson(await world.newClassroom(), { exercises: [testQuestion()] });
  const { teacher } = room;
  const [owner, colleague] = await Promise.all([1, 2].map(() => world.newColleague(teacher)));
  await teacher.api.staff.handOverOwnership({ teacherId: owner.id, password: teacher.password });
  await sitTest(room, [RIGHT]);
  const sees = async (who) => (await refusedWith(workOf({ ...room, teacher: who }))) === undefined;
  return { ...room, owner, colleague, sees };
}

describe('invitations', () => {
  test('sending one again ends the first link, and accepting takes it off the list', async () => {
    const [owner, invited] = [await world.newTeacher(), newPerson({ displayName: 'Zaynab' })];
    const [first, second] = [
      await invitationLink(owner, invited),
      await invitationLink(owner, invited),
    ];
    expect((await staffOf(owner)).invitations).toMatchObject([
      { email: invited.email, hasExpired: false },
    ]);

    expect(await refusedWith(acceptInvitation(world.url, first, invited))).toBe('NOT_FOUND');
    await acceptInvitation(world.url, second, invited);
    expect(await staffOf(owner)).toMatchObject({
      teachers: [{ isOwner: true }, { displayName: 'Zaynab', isOwner: false }],
      invitations: [],
    });
    const again = owner.api.staff.inviteTeacher({
      email: invited.email.toUpperCase(),
      language: 'en',
    });
    expect(await refusedWith(again)).toBe('ALREADY_A_COLLEAGUE');
  });

  test('only the owner sees, sends and withdraws them', async () => {
    const [owner, invited] = [await world.newTeacher(), newPerson()];
    const colleague = await world.newColleague(owner);
    const link = await invitationLink(owner, invited);
    const [{ id: invitationId }] = (await staffOf(owner)).invitations;

    expect((await staffOf(colleague)).invitations).toEqual([]);
    expect(await refusedWith(colleague.api.staff.inviteTeacher(invited))).toBe('NOT_FOUND');
    expect(await refusedWith(colleague.api.staff.withdrawInvitation({ invitationId }))).toBe(
      'NOT_FOUND',
    );

    await owner.api.staff.withdrawInvitation({ invitationId });
    expect(await refusedWith(acceptInvitation(world.url, link, invited))).toBe('NOT_FOUND');
  });
});

describe('removing a teacher', () => {
  test('needs a successor for their class, shows the owner nothing, and is at once', async () => {
    const { owner, teacher, colleague, sees } = await school();
    const remove = (successorId) =>
      refusedWith(owner.api.staff.removeTeacher({ teacherId: teacher.id, successorId }));
    for (const nobody of [undefined, teacher.id, (await world.newTeacher()).id]) {
      expect(await remove(nobody)).toBe('HAND_OVER_FIRST');
    }

    const closing = once((await listenAs(world, teacher)).socket, 'close');
    await remove(colleague.id);
    expect((await closing)[0]).toBe(SOCKET_UNAUTHORIZED);
    expect(await Promise.all([teacher, owner, colleague].map(sees))).toEqual([false, false, true]);
  });

  test('gives an owner who takes over no class that still has a teacher', async () => {
    const { owner, teacher, colleague, courseId, classId, sees } = await school();
    await teacher.api.staff.setClassTeacher({ classId, teacherId: colleague.id, teaches: true });
    const { id } = await teacher.api.classes.createClass({ courseId, name: 'Sunday' });
    await owner.api.staff.removeTeacher({ teacherId: teacher.id, successorId: owner.id });

    expect((await owner.api.classes.classes()).classes).toMatchObject([{ id }]);
    expect(await sees(owner)).toBe(false);
  });

  test.each(['the successor', 'the owner'])('leaves unpublished homework to %s', async (heir) => {
    const { owner, teacher, colleague, ...room } = await school();
    const { homeworkId } = await withHomework({ ...room, teacher });
    const { draft } = await teacher.api.homework.homeworkDraft({ homeworkId });
    const [leaver, successor] = heir === 'the owner' ? [colleague] : [teacher, colleague];
    const { id } = await leaver.api.homework.createHomework({ courseId: room.courseId, draft });
    await owner.api.staff.removeTeacher({ teacherId: leaver.id, successorId: successor?.id });

    const open = ({ api }, homeworkId) => refusedWith(api.homework.homeworkDraft({ homeworkId }));
    expect(await open(successor ?? owner, id)).toBeUndefined();
    expect(await open(successor ? owner : teacher, id)).toBe('NOT_FOUND');
    expect(await open(owner, homeworkId)).toBe('NOT_FOUND');
  });

  test("leaves their children's profiles, and another institute's invitation", async () => {
    const { owner, colleague } = await school();
    const parent = await world.newStudent();
    const teaching = await world.newColleague(owner, credentialsOf(parent));
    const elsewhere = await invitationLink(await world.newTeacher(), colleague);

    for (const { id } of [teaching, colleague])
      await owner.api.staff.removeTeacher({ teacherId: id });
    expect((await parent.api.accounts.me()).account.users).toHaveLength(1);
    expect(await refusedWith(acceptInvitation(world.url, elsewhere, newPerson()))).toBeUndefined();
  });
});

test('ownership passes only with the password, and only from the owner', async () => {
  const { owner, teacher, colleague } = await school();
  const handOver = ({ api }, password) =>
    refusedWith(api.staff.handOverOwnership({ teacherId: colleague.id, password }));

  expect(await handOver(teacher, teacher.password)).toBe('NOT_FOUND');
  expect(await handOver(owner, 'a guess')).toBe('WRONG_PASSWORD');
  await handOver(owner, owner.password);
  expect((await staffOf(owner)).teachers.filter(({ isOwner }) => isOwner)).toMatchObject([
    { id: colleague.id },
  ]);
});

test('a co-teacher sees the work, and of two who step down at once, one stays', async () => {
  const { teacher, colleague, classId, sees } = await school();
  await teacher.api.staff.setClassTeacher({ classId, teacherId: colleague.id, teaches: true });
  expect(await sees(colleague)).toBe(true);

  const outcomes = await Promise.all(
    [teacher, colleague].map(({ api, id }) =>
      refusedWith(api.staff.setClassTeacher({ classId, teacherId: id, teaches: false })),
    ),
  );
  expect(outcomes.filter(Boolean)).toEqual(['HAND_OVER_FIRST']);
  expect(await Promise.all([teacher, colleague].map(sees))).toEqual(outcomes.map(Boolean));
});

test("an owner's deletion hands over first, and leaves lessons and marks without them", async () => {
  const room = await withLesson(await world.newClassroom(), { exercises: [testQuestion()] });
  const { teacher } = room;
  const successor = await world.newColleague(teacher);
  await sitTest(room, [RIGHT]);
  const [{ attempt }] = (await workOf(room)).sittings[0].items;
  await grade(teacher, attempt, { grade: 1, text: 'Well done.' });
  const leave = (successorId) =>
    refusedWith(teacher.auth.deleteAccount({ ...credentialsOf(teacher), successorId }));

  expect(await leave()).toBe('HAND_OVER_FIRST');
  await leave(successor.id);
  expect((await staffOf(successor)).teachers).toMatchObject([
    { isOwner: true, soleClasses: ['Saturday'] },
  ]);
  expect((await openLesson(room)).exercises).toHaveLength(1);
  expect((await correctedItem(room, attempt)).attempt.feedback).toMatchObject({
    text: 'Well done.',
  });
  expect(await leftovers(world, [teacher.id, teacher.email, teacher.tokens.account.id])).toEqual(
    [],
  );
});
