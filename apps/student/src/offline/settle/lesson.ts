import type { Attempt, LessonProgress, Submission } from '@icc/api';
import { cardWithLessons, lessonWithWork } from '../overlay';
import type { Lesson } from '../reads';
import type { Student } from '../student';
import type { Write } from '../writes';
import { amendHomeCards } from './home';

/** What the server now holds. Null is the bare receipt that a student who has left gets. */
interface Accepted {
  blockIds?: string[];
  attempt?: Attempt | null;
  submission?: Submission | null;
}

function withAttempt(attempts: Attempt[], attempt: Attempt): Attempt[] {
  const held = attempts.find((each) => each.exerciseRevisionId === attempt.exerciseRevisionId);
  if (held && held.take > attempt.take) return attempts;
  return [...attempts.filter((each) => each !== held), attempt];
}

function withAccepted(lesson: Lesson, { blockIds = [], attempt, submission }: Accepted): Lesson {
  const usesTry = submission && !submission.isSurplus && submission.id !== lesson.submission?.id;
  return {
    ...lesson,
    viewedBlockIds: [...new Set([...lesson.viewedBlockIds, ...blockIds])],
    ...(attempt && { attempts: withAttempt(lesson.attempts, attempt) }),
    ...(usesTry && { submission, triesLeft: Math.max(lesson.triesLeft - 1, 0) }),
  };
}

export async function settleLesson(
  student: Student,
  write: Write<'submitAttempt' | 'submitTest' | 'viewBlocks'>,
  accepted: Accepted,
) {
  const { cache, reads } = student;
  const { classId, lessonId } = write.payload;
  const score = accepted.submission?.isSurplus ? undefined : accepted.submission?.score;

  const withWork = <T extends { lessons: LessonProgress[] }>(course: T): T => ({
    ...course,
    lessons: course.lessons.map((lesson) =>
      lesson.id === lessonId
        ? { ...lessonWithWork(lesson, [write]), score: score ?? lesson.score }
        : lesson,
    ),
  });

  await cache.amend(reads.lesson(classId, lessonId).queryKey, (held) =>
    withAccepted(held, accepted),
  );
  await cache.amend(reads.course(classId).queryKey, withWork);
  await cache.amend(reads.progress().queryKey, (held) => ({ classes: held.classes.map(withWork) }));

  const lessons = (await cache.peek(reads.course(classId).queryKey))?.lessons ?? [];
  await amendHomeCards(student, (card) =>
    card.id === classId ? cardWithLessons(card, lessons) : card,
  );
}
