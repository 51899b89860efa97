import { randomUUID } from 'node:crypto';
import { newLessonDraft, toRichText } from '@icc/domain';
import { publishLesson } from '../../../dev/people';
import { samples } from '../../../packages/domain/test/samples';

export { republish } from '../../../dev/people';

export const textBlock = (text = 'Read this.') => ({
  id: randomUUID(),
  kind: 'text',
  text: { en: toRichText(text) },
});

export const sampleExercise = (kind, details = {}) => ({
  ...samples[kind].exercise,
  id: randomUUID(),
  isTest: false,
  points: 1,
  ...details,
});

/** A test question to which `RIGHT` is the right answer. */
export const testQuestion = (details = {}) =>
  sampleExercise('trueFalse', { isTest: true, key: { value: true }, ...details });

export const RIGHT = { value: true };
export const WRONG = { value: false };

export const draftOf = (content = {}) => ({
  ...newLessonDraft({ en: 'The letter ba' }),
  ...content,
});

/** Publishes a lesson to a classroom, and adds its ids and draft to it. */
export async function withLesson(classroom, content) {
  const draft = draftOf(content);
  return {
    ...classroom,
    draft,
    ...(await publishLesson(classroom.teacher, classroom.courseId, draft)),
  };
}

export const openLesson = ({ student, classId, lessonId }) =>
  student.api.courses.lesson({ studentId: student.id, classId, lessonId });

export const queued = ({ student, classId }) => ({
  id: randomUUID(),
  studentId: student.id,
  classId,
  finishedAt: Date.now(),
  sentAt: Date.now(),
});

/** The input that hands in these answers, in order, to the test of an opened lesson. */
export const sittingOf = (room, lesson, answers) => ({
  ...queued(room),
  lessonRevisionId: lesson.revisionId,
  answers: answers.map((answer, index) => ({
    exerciseRevisionId: lesson.exercises.filter(({ isTest }) => isTest)[index].revisionId,
    answer,
  })),
});

export const attemptOf = (room, exercise, answer, take = 1) => ({
  ...queued(room),
  exerciseRevisionId: exercise.revisionId,
  answer,
  take,
});

export async function sitTest(room, answers) {
  const sitting = sittingOf(room, await openLesson(room), answers);
  return (await room.student.api.work.submitTest(sitting)).submission;
}

export const workOf = ({ teacher, student, classId, lessonId }) =>
  teacher.api.work.studentWork({ classId, studentId: student.id, lessonId });
