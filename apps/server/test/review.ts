import { randomUUID } from 'node:crypto';
import { sampleExercise } from './lessons';

/** A sentence with one gap, `b`, that takes بيت. */
export const gap = (isTest) =>
  sampleExercise('fillBlanks', {
    isTest,
    question: {
      pieces: [
        { id: 'a', text: 'هذا ' },
        { id: 'b', text: null },
      ],
    },
    key: {
      rules: { vowels: 'ignored', spelling: 'exact' },
      fields: [{ id: 'b', accepted: ['بيت'] }],
    },
  });
export const typed = (text) => ({ fields: [{ id: 'b', text }] });

export const correctionOf = (details = {}) => ({
  id: randomUUID(),
  category: 'tajweed',
  rule: 'ghunna',
  text: 'Hold the ghunna',
  voice: null,
  ...details,
});

export const pinOf = (details = {}) => correctionOf({ word: null, atMs: null, ...details });

/** The input that marks an attempt as it was last read. */
export const gradingOf = (attempt, marking = {}) => ({
  id: randomUUID(),
  attemptId: attempt.id,
  take: attempt.take,
  basedOn: attempt.feedback?.id ?? null,
  marking: { grade: null, isHandedBack: false, text: '', voice: null, pins: [], ...marking },
});

/** Gives the attempt as it then stands. */
export const grade = async (teacher, attempt, marking) =>
  (await teacher.api.review.gradeAttempt(gradingOf(attempt, marking))).item.attempt;

const addressOf = ({ student, classId }, attempt) => ({
  studentId: student.id,
  classId,
  attemptId: attempt.id,
});

export const redoOf = (room, attempt, answer) => ({
  ...addressOf(room, attempt),
  id: randomUUID(),
  take: attempt.take + 1,
  answer,
  finishedAt: Date.now(),
  sentAt: Date.now(),
});

export const correctedItem = async (room, attempt) =>
  (await room.student.api.review.correctedItem(addressOf(room, attempt))).item;

export const correctedTest = ({ student, classId }, submission) =>
  student.api.work.correctedTest({ studentId: student.id, classId, submissionId: submission.id });

/** For the access scene: hands back an answer of this sitting, and aims every route at it. */
export async function reviewInputs(room, submissionId) {
  const { teacher, studentId } = room;
  const [{ attempt: answered }] = (await correctedTest(room, { id: submissionId })).items;
  const attempt = await grade(teacher, answered, { isHandedBack: true });
  const { id: attemptId, feedback, take } = attempt;
  const correction = correctionOf();
  await teacher.api.review.saveCorrection({ correction });

  return {
    reviewQueue: { classId: room.classId },
    reviewItem: { attemptId },
    gradeAttempt: gradingOf(attempt, { grade: 0 }),
    undoGrade: { attemptId, id: feedback.id },
    acceptAnswer: { attemptId, take, partId: 'text' },
    saveCorrection: { correction: { ...correction, text: 'Changed' } },
    deleteSavedCorrection: { id: correction.id },
    corrections: { studentId },
    correctedItem: addressOf(room, attempt),
    seeFeedback: { studentId, feedbackId: feedback.id },
    redoAttempt: redoOf(room, attempt, attempt.answer),
  };
}

/** The attempts on the first page of a teacher's queue. */
export async function waitingFor({ api: { review } }, filters = {}) {
  const { entries } = await review.reviewQueue(filters);
  const replies = await Promise.all(
    entries.map(({ attemptId }) => review.reviewItem({ attemptId })),
  );
  return replies.map(({ item }) => item.attempt);
}
