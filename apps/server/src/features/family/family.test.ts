import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { refusalOf, SOCKET_UNAUTHORIZED } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { describe, expect, test } from 'vitest';
import { allIds, leftovers } from '../../../test/leftovers';
import { workOf } from '../../../test/lessons';
import { nameRecording, upload, withRecitation } from '../../../test/media';
import { grade } from '../../../test/review';
import { listenAs } from '../../../test/sockets';
import { credentialsOf, refusedWith, startWorld } from '../../../test/world';
import { foreignKeys } from '../../platform/database/foreign-keys';
import { invite } from '../accounts/invitations';
import { sendVoiceNotes } from '../media/voice-notes';

const world = await startWorld();
const PIN_HASH = 'a'.repeat(64);

const usersOf = async (person) => (await person.api.accounts.me()).account.users;
const record = async (room) =>
  upload(room.student, 'recording', 'microphone.wav', await nameRecording(room));
const expectGone = (names) =>
  expect.poll(() => leftovers(world, names), { timeout: 20_000 }).toEqual([]);

describe('children', () => {
  test('a repeated request adds one child, and the limit is named', async () => {
    const parent = await world.newStudent();
    const child = { userId: randomUUID(), displayName: 'Yusuf', language: 'ur' };
    await parent.api.family.addChild(child);
    await parent.api.family.addChild(child);
    expect(await usersOf(parent)).toMatchObject([{ id: parent.id }, { displayName: 'Yusuf' }]);

    const many = Array.from({ length: LIMITS.studentsPerAccount }, () =>
      refusedWith(world.newSibling(parent)),
    );
    expect((await Promise.all(many)).filter(Boolean)).toEqual(['LIMIT_REACHED', 'LIMIT_REACHED']);
  });

  test("a PIN reaches the family's other devices, and only the password resets it", async () => {
    const parent = await world.newStudent();
    const { id: userId } = await world.newSibling(parent);
    const { hears } = await listenAs(world, parent);
    await parent.api.family.setPin({ userId, pinHash: PIN_HASH });
    await hears({ topic: 'profile' });

    const guess = parent.api.family.resetPin({ userId, password: 'a guess' });
    expect(await refusedWith(guess)).toBe('WRONG_PASSWORD');
    expect(await usersOf(parent)).toMatchObject([{ pinHash: null }, { pinHash: PIN_HASH }]);

    await parent.api.family.resetPin({ userId, password: parent.password });
    expect(await usersOf(parent)).toMatchObject([{ pinHash: null }, { pinHash: null }]);
  });

  test("removing a child takes all of theirs and nothing of a sibling's", async () => {
    const room = await withRecitation(await world.newClassroom());
    const { student: parent, teacher, classId } = room;
    const child = await world.newSibling(parent, { code: room.code });
    const [kept, lost] = [await record(room), await record({ ...room, student: child })];
    const personal = await upload(teacher, 'voiceNote', 'tones.mp3');
    const shared = await upload(teacher, 'voiceNote', 'tones.mp3');
    const send = (notes, studentId) =>
      sendVoiceNotes(
        world.db,
        teacher,
        notes.map(({ mediaId }) => mediaId),
        { classId, studentId },
      );
    await send([personal, shared], child.id);
    await send([shared], parent.id);

    const remove = (userId, password) =>
      refusedWith(parent.api.family.removeChild({ userId, password }));
    expect(await remove(child.id, 'a guess')).toBe('WRONG_PASSWORD');
    expect(await remove(child.id, parent.password)).toBeUndefined();
    expect(await remove(parent.id, parent.password)).toBe('INVALID_INPUT');

    await expectGone([child.id, lost.mediaId, personal.mediaId]);
    const ids = [kept.mediaId, shared.mediaId];
    const { links } = await parent.api.media.mediaLinks({ studentId: parent.id, ids });
    expect(links).toHaveLength(2);
  });
});

describe('deleting an account', () => {
  test('leaves no row, job, count or file, and closes its sockets', async () => {
    const room = await withRecitation(await world.newClassroom());
    const { id: instituteId } = await room.teacher.api.institute.institute();
    await expect
      .poll(() => world.db.selectFrom('media').where('convertingUntil', 'is not', null).execute(), {
        timeout: 20_000,
      })
      .toEqual([]);
    const before = await allIds(world);

    const student = await world.newStudent({ code: room.code });
    const { email } = student;
    await invite(world.services, { instituteId, email, language: 'en', asOwner: false });
    await student.auth.requestCode({ email, purpose: 'signIn', language: 'en' });
    const { socket } = await listenAs(world, student);
    await record({ ...room, student });
    const [{ attempt }] = (await workOf({ ...room, student })).practice;
    await grade(room.teacher, attempt, {
      grade: 1,
      voice: await upload(room.teacher, 'voiceNote', 'tones.mp3'),
    });
    const names = [email, ...[...(await allIds(world))].filter((id) => !before.has(id))];

    const guess = student.auth.deleteAccount({ email, password: 'a guess' });
    expect(await refusedWith(guess)).toBe('WRONG_CREDENTIALS');
    const closing = once(socket, 'close');
    await student.auth.deleteAccount(credentialsOf(student));

    expect((await closing)[0]).toBe(SOCKET_UNAUTHORIZED);
    await expectGone(names);
  });

  test('tells another device apart from one that was only signed out', async () => {
    const student = await world.newStudent();
    const held = { ...student.session.device, refreshToken: student.tokens.refreshToken };
    const ending = () => student.auth.refresh(held).catch((error) => refusalOf(error).data);

    await student.session.end();
    expect(await ending()).toEqual({ isDeleted: false });
    await student.auth.deleteAccount(credentialsOf(student));
    expect(await ending()).toEqual({ isDeleted: true });
  });

  test('can reach every column that names a person, through a foreign key', async () => {
    const keys = await foreignKeys(world.db);
    const loose = (await world.db.introspection.getTables())
      .filter(({ schema, isView }) => schema === 'public' && !isView)
      .flatMap(({ name: table, columns }) => columns.map(({ name }) => ({ table, name })))
      .filter(({ name }) => /(user|student|teacher|author|account)Ids?$/i.test(name))
      .filter(
        ({ table, name }) => !keys.some((key) => key.table === table && key.columns.includes(name)),
      );
    expect(loose).toEqual([]);
  });
});
