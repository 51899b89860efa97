import type { Api, Outputs } from '@icc/api';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';

export type Home = Outputs['classes']['home'];
export type HomeClass = Home['classes'][number];
export type Homework = Outputs['homework']['homework'];
export type Lesson = Outputs['courses']['lesson'];

/** The query behind each of one student's screens. */
export function readsFor(api: Api, studentId: string) {
  const routes = createTanstackQueryUtils(api);
  const { classes, courses, progress, work } = routes;
  return {
    home: () => classes.home.queryOptions({ input: { studentId } }),
    progress: () => progress.progressForUser.queryOptions({ input: { studentId } }),
    course: (classId: string) =>
      courses.lessonsByCourse.queryOptions({ input: { studentId, classId } }),
    lesson: (classId: string, lessonId: string) =>
      courses.lesson.queryOptions({ input: { studentId, classId, lessonId } }),
    homeworkList: () => routes.homework.homeworkForUser.queryOptions({ input: { studentId } }),
    homework: (classId: string, homeworkId: string) =>
      routes.homework.homework.queryOptions({ input: { studentId, classId, homeworkId } }),
    correctedTest: (classId: string, submissionId: string) =>
      work.correctedTest.queryOptions({ input: { studentId, classId, submissionId } }),
    threads: () => routes.messages.threads.queryOptions({ input: { studentId } }),
    thread: (classId: string) =>
      routes.messages.thread.queryOptions({ input: { studentId, classId } }),
    corrections: () => routes.review.corrections.queryOptions({ input: { studentId } }),
    olderCorrections: (from: string | undefined) =>
      routes.review.corrections.infiniteOptions({
        input: (after: string | undefined) => ({ studentId, after }),
        initialPageParam: from,
        getNextPageParam: ({ next }) => next,
      }),
    correctedItem: (classId: string, attemptId: string) =>
      routes.review.correctedItem.queryOptions({ input: { studentId, classId, attemptId } }),

    hifzMap: (classId: string) =>
      routes.hifz.hifzMap.queryOptions({ input: { studentId, classId } }),
    furtherWords: (classId: string, from: string | undefined) =>
      routes.hifz.hifzMap.infiniteOptions({
        input: (after: string | undefined) => ({ studentId, classId, after }),
        initialPageParam: from,
        getNextPageParam: ({ next }) => next,
      }),
    juzText: (juz: number) => routes.hifz.juzText.queryOptions({ input: { juz: String(juz) } }),
    /** A key that matches every read within one class. */
    keyOfClass: (classId: string) => routes.key({ input: { classId } }),
  };
}

export type Reads = ReturnType<typeof readsFor>;
