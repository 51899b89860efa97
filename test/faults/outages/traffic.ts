import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { refusalOf } from '@icc/api';
import { LIMITS } from '@icc/domain';
import * as lessons from '../../../apps/server/test/lessons';
import { upload } from '../../../apps/server/test/media';
import { questionOf } from '../../../apps/server/test/messages';

const { attemptOf, openLesson, RIGHT, sampleExercise, sittingOf, testQuestion, WRONG } = lessons;

const STUDENTS = 6;
const QUESTIONS = 10;
const PATIENCE_MS = 60_000;

/** One room for each student of one class. */
export async function newClass(site) {
  const room = await lessons.withLesson(await site.newClassroom(), {
    exercises: [sampleExercise('recitation'), ...Array.from({ length: QUESTIONS }, testQuestion)],
    test: { tries: LIMITS.tries, minutes: null },
  });
  const lesson = await openLesson(room);
  const students = Array.from({ length: STUDENTS }, () => site.newStudent({ code: room.code }));
  return (await Promise.all(students)).map((student) => ({ ...room, lesson, student }));
}

/** Keeps the class at work. As a phone does, each write is sent again until it is acknowledged. */
export function startTraffic(rooms) {
  const acknowledged = { sittings: [], questions: [], recordings: [], addresses: [] };
  const retried = new Set();
  let isRunning = true;

  async function deliver(kind, request) {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
      try {
        return await request();
      } catch (error) {
        // A phone gives up on a write that is refused, so an outage must never look like a refusal.
        if (refusalOf(error) || Date.now() > deadline) throw error;
        retried.add(kind);
        await setTimeout(100);
      }
    }
  }

  async function sit(room, turn) {
    const known = turn % QUESTIONS;
    const answers = Array.from({ length: QUESTIONS }, (_, at) => (at < known ? RIGHT : WRONG));
    const sitting = sittingOf(room, room.lesson, answers);
    await deliver('sitting', () => room.student.api.work.submitTest(sitting));
    const score = (100 * known) / QUESTIONS;
    acknowledged.sittings.push({ id: sitting.id, score, answers: QUESTIONS });
  }

  async function ask(room) {
    const question = questionOf(room, `Is ${randomUUID()} a word?`);
    await deliver('question', () => room.student.api.messages.askQuestion(question));
    acknowledged.questions.push(question.body);
  }

  async function recite(room) {
    const { student, teacher, lesson } = room;
    const recording = { mediaId: randomUUID(), durationMs: 3_000 };
    const attempt = attemptOf(room, lesson.exercises[0], { recording });
    const target = { id: recording.mediaId, studentId: student.id };
    await deliver('attempt', () => student.api.work.submitAttempt(attempt));
    await deliver('upload', () => upload(student, 'recording', 'tones-opus.ogg', target));
    acknowledged.recordings.push({ ...recording, attemptId: attempt.id, teacher });
  }

  /** Each try is for a new address, as one address may ask only a few times. */
  const askForCode = ({ student }) =>
    deliver('code', async () => {
      const email = `${randomUUID()}@example.org`;
      await student.auth.requestCode({ email, purpose: 'signUp', language: 'en' });
      acknowledged.addresses.push(email);
    });

  async function repeat(work, room, pauseMs) {
    for (let turn = 0; isRunning; turn++) {
      await work(room, turn);
      await setTimeout(pauseMs);
    }
  }

  const outcomes = Promise.allSettled([
    ...rooms.flatMap((room) => [repeat(sit, room, 20), repeat(ask, room, 1_000)]),
    repeat(recite, rooms[0], 400),
    repeat(askForCode, rooms[0], 100),
  ]);

  return {
    async finish() {
      isRunning = false;
      const failed = (await outcomes).find(({ status }) => status === 'rejected');
      if (failed) throw failed.reason;
      return { acknowledged, retried };
    },
  };
}
