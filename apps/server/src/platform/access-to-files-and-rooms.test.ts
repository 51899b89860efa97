import { randomUUID } from 'node:crypto';
import { mediaPath } from '@icc/api';
import { mediaIdsIn } from '@icc/domain';
import { describe, expect, test } from 'vitest';
import { hearingOf, portionsOf, recordingOf, slipIn, withHifz } from '../../test/hifz';
import { withHomework } from '../../test/homework';
import { withLesson } from '../../test/lessons';
import { enter, presentTicket } from '../../test/live';
import { bearer, download, nameRecording, upload, withRecitation } from '../../test/media';
import { announce, reply } from '../../test/messages';
import { outsidersOf, signInOf } from '../../test/outsiders';
import { grade, waitingFor } from '../../test/review';
import { refusedWith, startWorld } from '../../test/world';
import { linkPath, nextExpiry } from '../features/media/links';

const world = await startWorld();
const room = await withRecitation(await world.newClassroom());
const { teacher, student, classId } = room;
const { outsiders, classmate } = await outsidersOf(world, room);
const insiders = [
  { name: 'the student', person: student },
  { name: 'their teacher', person: teacher },
];

async function sent(purpose, use, file = 'tones.mp3') {
  const media = await upload(teacher, purpose, file);
  await use(media);
  return { purpose, file, id: media.mediaId };
}

async function wearLogo(logo) {
  const { version, ...institute } = await teacher.api.institute.institute();
  const versions = { version: randomUUID(), basedOn: [version] };
  await teacher.api.institute.saveInstitute({ ...institute, logo, ...versions });
}

const inLesson = (audio) =>
  withLesson(room, { blocks: [{ id: randomUUID(), kind: 'audio', audio, caption: {} }] });

async function recorded(id) {
  await upload(student, 'recording', 'tones.mp3', { id, studentId: student.id });
  return { purpose: 'recording', file: 'tones.mp3', id };
}

const recording = await recorded((await nameRecording(room)).id);
const [recited] = await waitingFor(teacher);

const [sabaq, manzil] = await portionsOf(await withHifz(room));
const portion = await recordingOf(room, manzil);
await student.api.hifz.submitPortion(portion);
const onSlip = async (voice) =>
  teacher.api.hifz.hearPortion(
    hearingOf(room, sabaq, 'good', [await slipIn(room, sabaq, { voice })]),
  );

/** Each with those who may have it, besides the student and their teacher. */
const files = [
  ['a recording', [], recording],
  ["a portion's last take", [], await recorded(mediaIdsIn(portion).at(-1))],
  ['the voice on a slip', [], await sent('voiceNote', onSlip)],
  [
    'a spoken mark',
    [],
    await sent('voiceNote', (voice) => grade(teacher, recited, { voice, grade: 1 })),
  ],
  ['a spoken reply', [], await sent('voiceNote', (voice) => reply(room, '', { voice }))],
  ['an announcement', ['class'], await sent('voiceNote', (voice) => announce(room, '', { voice }))],
  [
    "a homework's voice",
    ['class', 'staff'],
    await sent('lessonAudio', (voice) => withHomework(room, { voice })),
  ],
  ["a lesson's sound", ['class', 'staff'], await sent('lessonAudio', inLesson)],
  ['the logo', ['class', 'staff'], await sent('logo', wearLogo, 'photo.jpg')],
];

const asStudent = ({ id, session }) => (session.device.app === 'student' ? id : undefined);

/** Every way to a file. The link is signed for them, as if they had once had the right to it. */
async function waysTo(id, person, studentId = asStudent(person)) {
  const reader = { caller: { sessionId: await signInOf(person) }, studentId };
  const link = linkPath(world.services, reader, id, nextExpiry());
  const [path, signed, range] = [mediaPath(id, studentId), await bearer(person), 'bytes=0-1'];
  const responses = await Promise.all([
    fetch(world.url + path, { headers: signed }),
    fetch(world.url + path, { headers: signed, method: 'HEAD' }),
    fetch(world.url + path, { headers: { ...signed, range } }),
    fetch(world.url + link),
    fetch(world.url + link, { headers: { range } }),
  ]);
  const asked = person.api.media.mediaLinks({ ids: [id], studentId });
  const links = (await refusedWith(asked)) ? 0 : (await asked).links.length;
  return { statuses: responses.map(({ status }) => status), links };
}

const OPEN = { statuses: [200, 200, 206, 200, 206], links: 1 };
const SHUT = { statuses: [404, 404, 404, 404, 404], links: 0 };

describe.each(files)('%s', (_name, sharedWith, { id, purpose, file }) => {
  test.each(insiders)('reaches $name', async ({ person }) => {
    expect(await waysTo(id, person)).toEqual(OPEN);
  });

  test.each(outsiders)('reaches $name only if it is meant for them', async ({ person, isIn }) => {
    expect(await waysTo(id, person)).toEqual(sharedWith.includes(isIn) ? OPEN : SHUT);
    if (asStudent(person)) expect(await waysTo(id, person, student.id)).toEqual(SHUT);
  });

  test.each(outsiders.filter(({ isIn }) => !sharedWith.includes(isIn)))(
    'is not won by $name uploading under its id',
    async ({ person }) => {
      const target = { id, studentId: asStudent(person) };
      expect(await refusedWith(upload(person, purpose, file, target))).toBeDefined();
      expect((await download(person, id)).status).toBe(404);
    },
  );
});

describe("the live room's socket", async () => {
  const { id: sessionId } = await teacher.api.live.openSession({ classId });

  /** Signed for them, as if they had once had the right to it. */
  async function presentOwnTicket(person) {
    const ticket = { sessionId, userId: person.id, signInId: await signInOf(person) };
    const text = JSON.stringify({ ...ticket, issuedAt: Date.now() });
    return presentTicket(world, world.services.secrets.seal('room-ticket', text));
  }

  test.each(insiders)('admits $name', async ({ person }) => {
    await (await presentOwnTicket(person)).sees({ roomName: expect.any(String) });
  });

  test.each(outsiders.filter(({ isIn }) => isIn !== 'class'))(
    'tells $name nothing, and takes no signal from them',
    async ({ person }) => {
      const device = await presentOwnTicket(person);
      await device.sees({ isClosed: true });
      const eager = await presentOwnTicket(person);
      eager.socket.send(JSON.stringify({ kind: 'signal', id: 1, message: [{ source: 'voice' }] }));
      await eager.sees({ isClosed: true });

      for (const { heard } of [device, eager]) {
        expect(heard).toEqual([JSON.stringify({ kind: 'dismissed', why: 'notOpen' })]);
      }
    },
  );

  test("gives a classmate neither the speaker's name nor their turn", async () => {
    const speaker = await enter(world, student, sessionId);
    const listener = await enter(world, classmate, sessionId);
    await teacher.api.live.giveFloor({ sessionId, studentId: student.id });
    await speaker.sees({ maySend: ['voice'] });

    expect([await speaker.sends('voice'), await listener.sends('voice')]).toEqual([true, false]);
    await listener.sees({ feeds: [{ source: 'voice' }] });
    expect(listener.heard.join()).not.toContain(student.id);
    expect(listener.told.roster).toEqual([]);
  });
});
