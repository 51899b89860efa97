import { randomUUID } from 'node:crypto';
import { mediaIdsIn, wordKey } from '@icc/domain';
import { describe, expect, test } from 'vitest';
import { recite } from '../../../../../dev/lessons';
import {
  AN_NABA,
  hearingOf,
  knownBy,
  mapFor,
  planningOf,
  portionsOf,
  recordingOf,
  slipIn,
  withHifz,
} from '../../../test/hifz';
import { withLesson } from '../../../test/lessons';
import { download, nameRecording, upload } from '../../../test/media';
import { grade, redoOf, waitingFor } from '../../../test/review';
import { credentialsOf, refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();
const AN_NAS = { sura: 114, from: 1, to: 6 };

async function newRoom(plan, known) {
  const room = await withHifz(await world.newClassroom(), plan, known);
  const [sabaq, manzil] = await portionsOf(room);
  return { ...room, hifz: room.teacher.api.hifz, sabaq, manzil };
}

const uploadTake = ({ student }, id) =>
  upload(student, 'recording', 'tones.mp3', { id, studentId: student.id });

async function send(room, portion) {
  const sent = await recordingOf(room, portion);
  await room.student.api.hifz.submitPortion(sent);
  for (const id of mediaIdsIn(sent)) await uploadTake(room, id);
  return (await waitingFor(room.teacher))[0];
}

describe('planning', () => {
  test('a student sees nothing until memorisation is on, and no portion until it is confirmed', async () => {
    const room = await world.newClassroom();
    const [{ hifz }, { classId }] = [room.teacher.api, room];
    expect(await refusedWith(hifz.saveHifzPlan(planningOf(room)))).toBe('NOT_FOUND');
    expect(await refusedWith(mapFor(room))).toBe('NOT_FOUND');

    await hifz.setHifz({ classId, isOn: true });
    await hifz.saveHifzPlan(planningOf(room));
    const [{ portions: proposed }] = (await hifz.hifzClass({ classId })).students;
    expect(await portionsOf(room)).toEqual([]);

    await hifz.confirmPortions({ classId });
    expect(await portionsOf(room)).toEqual(proposed);
    expect(await portionsOf(room, 'sabaq')).toHaveLength(8);

    await hifz.setHifz({ classId, isOn: false });
    expect(await portionsOf(room)).toBeUndefined();
  });

  test('an adjusted portion stays, the following days go on from it, and it can be given up', async () => {
    const { hifz, sabaq, ...room } = await newRoom();
    const adjust = (ranges) => hifz.adjustPortion({ ...hearingOf(room, sabaq), ranges });
    await adjust([{ ...AN_NAS, to: 2 }]);
    await hifz.confirmPortions({ classId: room.classId });
    const [today, tomorrow] = await portionsOf(room, 'sabaq');
    expect([today.ranges[0], tomorrow.ranges[0]]).toMatchObject([
      { to: 2 },
      { sura: 114, from: 3 },
    ]);

    expect(await refusedWith(adjust([{ ...AN_NAS, to: 7 }]))).toBe('INVALID_INPUT');
    expect(await refusedWith(adjust([AN_NAS, AN_NAS]))).toBe('INVALID_INPUT');
    await adjust(null);
    expect((await portionsOf(room))[0]).toEqual(sabaq);
  });

  test('the teacher is told the amount that a student needs', async () => {
    const { hifz, classId } = await newRoom({ weekdays: [6] }, [{ sura: 2, from: 1, to: 286 }]);
    expect((await hifz.hifzClass({ classId })).students[0].pagesNeeded).toBe(8);
  });
});

describe('hearing', () => {
  test('a passed sabaq is memorised once however often it is sent, and can be undone', async () => {
    const room = await newRoom();
    const before = await portionsOf(room);
    const hearing = hearingOf(room, room.sabaq, 'good', [await slipIn(room, room.sabaq)]);
    await Promise.all([room.hifz.hearPortion(hearing), room.hifz.hearPortion(hearing)]);
    const { map, words } = await mapFor(room);
    expect(map[29].at(-1)).toMatchObject({ sura: 114, weak: 6 });
    expect(words).toMatchObject([{ key: 114001001, times: 1 }]);
    expect((await portionsOf(room, 'sabqi'))[0].watched).toEqual([114001001]);

    await room.hifz.undoHearing(hearing);
    expect(await knownBy(room)).toEqual([AN_NABA]);
    expect(await portionsOf(room)).toEqual(before);
  });

  test('a sabaq whose pass is changed to a repeat comes again, until that is undone', async () => {
    const room = await newRoom();
    await room.hifz.hearPortion(hearingOf(room, room.sabaq, 'good'));
    const repeat = hearingOf(room, room.sabaq, 'repeat');
    await room.hifz.hearPortion(repeat);
    expect(await knownBy(room)).toEqual([AN_NABA]);
    expect((await portionsOf(room, 'sabaq'))[1].ranges).toMatchObject([AN_NAS]);

    await room.hifz.undoHearing(repeat);
    expect(await knownBy(room)).toEqual([AN_NABA, AN_NAS]);
    expect((await portionsOf(room))[0].rating).toBe('good');
  });

  test('that is undone takes back its voice notes', async () => {
    const room = await newRoom();
    const voice = await upload(room.teacher, 'voiceNote', 'tones.mp3');
    const hearing = hearingOf(room, room.sabaq, 'good', [
      await slipIn(room, room.sabaq, { voice }),
    ]);
    await room.hifz.hearPortion(hearing);
    await room.hifz.undoHearing(hearing);
    expect((await download(room.student, voice.mediaId)).status).toBe(404);
  });

  test('a word is watched until it has been right three times', async () => {
    const room = await newRoom();
    const hear = (...how) => room.hifz.hearPortion(hearingOf(room, room.manzil, ...how));
    await hear('good', [await slipIn(room, room.manzil)]);
    for (const rating of ['good', 'repeat', 'good']) await hear(rating);
    expect((await mapFor(room)).words).toHaveLength(1);
    await hear('good');
    expect((await mapFor(room)).words).toEqual([]);
    expect(await refusedWith(hear('good', [await slipIn(room, room.sabaq)]))).toBe('INVALID_INPUT');
  });
});

describe('recordings', () => {
  test('a long portion reaches the teacher as one answer, once all its takes have', async () => {
    const room = await newRoom();
    const { submitPortion } = room.student.api.hifz;
    const sent = await recordingOf(room, room.manzil);
    const short = { ...sent, answer: { recording: sent.answer.recording } };
    expect(await refusedWith(submitPortion(short))).toBe('INVALID_INPUT');

    await room.hifz.setHifz({ classId: room.classId, isOn: false });
    await Promise.all([submitPortion(sent), submitPortion(sent)]);
    const [first, second] = mediaIdsIn(sent);
    await uploadTake(room, second);
    expect(await waitingFor(room.teacher)).toEqual([]);
    await uploadTake(room, first);
    expect(await waitingFor(room.teacher)).toMatchObject([{ answer: sent.answer }]);
    expect((await download(room.teacher, second)).status).toBe(200);
  });

  test("only the teacher's mark declares a sabaq memorised, and the record follows its changes", async () => {
    const room = await newRoom();
    const attempt = await send(room, room.sabaq);
    expect(await knownBy(room)).toEqual([AN_NABA]);

    const passed = await grade(room.teacher, attempt, { grade: 8 });
    expect(await knownBy(room)).toEqual([AN_NABA, AN_NAS]);
    const { feedback } = await grade(room.teacher, passed, { isHandedBack: true });
    expect(await knownBy(room)).toEqual([AN_NABA]);
    await room.teacher.api.review.undoGrade({ attemptId: attempt.id, id: feedback.id });
    expect(await knownBy(room)).toEqual([AN_NABA, AN_NAS]);
    expect((await portionsOf(room))[0]).toMatchObject({ isSent: true, rating: 'good' });
  });

  test('a portion that is recorded again is no longer one to repeat', async () => {
    const room = await newRoom();
    const attempt = await grade(room.teacher, await send(room, room.sabaq), { isHandedBack: true });
    const recording = { mediaId: randomUUID(), durationMs: 3_000 };
    await room.student.api.review.redoAttempt(redoOf(room, attempt, { recording }));

    const [today, tomorrow] = await portionsOf(room, 'sabaq');
    expect([today.isSent, today.rating, tomorrow.ranges[0].sura]).toEqual([true, null, 113]);
  });

  test('one that is marked late neither hides nor excuses a later slip', async () => {
    const room = await newRoom();
    const hear = (...how) => room.hifz.hearPortion(hearingOf(room, room.sabaq, ...how));
    const attempt = await send(room, room.sabaq);
    await hear('shaky', [await slipIn(room, room.sabaq)]);
    await grade(room.teacher, attempt, { grade: 10 });
    expect((await portionsOf(room))[0].rating).toBe('shaky');
    expect((await mapFor(room)).map[29].at(-1)).toMatchObject({ sura: 114, weak: 6 });

    for (const rating of ['good', 'good']) await hear(rating);
    expect((await mapFor(room)).words).toHaveLength(1);
  });

  test('changing its mark leaves a later repeat standing', async () => {
    const room = await newRoom();
    const passed = await grade(room.teacher, await send(room, room.sabaq), { grade: 8 });
    await room.hifz.hearPortion(hearingOf(room, room.sabaq, 'repeat'));
    await grade(room.teacher, passed, { grade: 9 });

    const [today, tomorrow] = await portionsOf(room, 'sabaq');
    expect([today.rating, tomorrow.ranges[0].sura]).toEqual(['repeat', 114]);
  });

  test('a sabaq that was passed twice stays memorised until both passes are undone', async () => {
    const room = await newRoom();
    const passed = await grade(room.teacher, await send(room, room.sabaq), { grade: 5 });
    const heard = hearingOf(room, room.sabaq, 'shaky');
    await room.hifz.hearPortion(heard);
    const changed = await grade(room.teacher, passed, { grade: 6 });
    expect(await knownBy(room)).toEqual([AN_NABA, AN_NAS]);

    await room.hifz.undoHearing(heard);
    expect(await knownBy(room)).toEqual([AN_NABA, AN_NAS]);
    for (const { id: attemptId, feedback } of [changed, passed]) {
      await room.teacher.api.review.undoGrade({ attemptId, id: feedback.id });
    }
    expect(await knownBy(room)).toEqual([AN_NABA]);
  });

  test("a slip in a lesson's recitation lands in the same record", async () => {
    const room = await newRoom();
    const { passage } = await room.teacher.api.quran.passage({ ...AN_NABA, to: 5 });
    const lesson = await withLesson(room, { exercises: [recite({ en: 'Recite.' }, passage)] });
    await upload(room.student, 'recording', 'tones.mp3', await nameRecording(lesson));
    const pin = await slipIn(room, room.manzil);
    await grade(room.teacher, (await waitingFor(room.teacher))[0], { grade: 1, pins: [pin] });
    const { map, words } = await mapFor(room);
    expect(words).toMatchObject([{ key: wordKey(pin.word), note: pin.text }]);
    expect(map[29][0]).toMatchObject({ weak: 30, firm: 10 });
  });
});

describe('the record', () => {
  test('follows the student to a class of another course, with the voice on each word', async () => {
    const room = await newRoom();
    const { teacher, student, studentId } = room;
    const voice = await upload(teacher, 'voiceNote', 'tones.mp3');
    const pins = [await slipIn(room, room.sabaq, { voice })];
    await room.hifz.hearPortion(hearingOf(room, room.sabaq, 'good', pins));

    const colleague = await world.newColleague(teacher);
    const course = { title: { en: 'Hifz' }, description: {}, language: 'en' };
    const { id: courseId } = await colleague.api.courses.createCourse(course);
    const { id: classId } = await colleague.api.classes.createClass({ courseId, name: 'Next' });
    await teacher.api.terms.moveStudent({ classId: room.classId, studentId, toClassId: classId });
    const next = { teacher: colleague, student, classId };
    expect(await refusedWith(knownBy(next))).toBe('NOT_FOUND');

    await colleague.api.hifz.setHifz({ classId, isOn: true });
    expect(await knownBy(next)).toEqual([AN_NABA, AN_NAS]);
    expect((await mapFor(next)).words).toMatchObject([{ voice }]);
    expect((await download(student, voice.mediaId)).status).toBe(200);
    expect((await download(colleague, voice.mediaId)).status).toBe(404);
    expect(await refusedWith(knownBy(room))).toBe('NOT_FOUND');
  });

  test('is not seen by another institute', async () => {
    const [{ student }, other] = await Promise.all([newRoom(), newRoom()]);
    await student.api.classes.joinClass({ studentId: student.id, code: other.code });
    expect(await knownBy({ ...other, student })).toEqual([]);
  });

  test('is deleted with the student', async () => {
    const tables = ['hifzRecord', 'hearing', 'slip', 'sentPortion', 'exerciseRevision'];
    const rows = () =>
      Promise.all(
        tables.map((table) => world.db.selectFrom(table).select('id').orderBy('id').execute()),
      );
    const before = await rows();
    const room = await newRoom();
    const voice = await upload(room.teacher, 'voiceNote', 'tones.mp3');
    const pins = [await slipIn(room, room.sabaq, { voice })];
    await grade(room.teacher, await send(room, room.sabaq), { grade: 7, pins });

    await room.student.api.accounts.deleteAccount(credentialsOf(room.student));
    expect(await rows()).toEqual(before);
    expect((await download(room.teacher, voice.mediaId)).status).toBe(404);
  });
});
