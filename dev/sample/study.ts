import { randomUUID } from 'node:crypto';
import type { Random } from '@icc/domain';
import type { ExerciseRevision } from '../../apps/server/src/features/courses/exercise-revisions';
import { revisionContent } from '../../apps/server/src/features/courses/revisions';
import type { Database } from '../../apps/server/src/platform/database/connect';
import { rightAnswer, wrongAnswer } from '../lessons/answers';
import type { SignedIn } from '../people';
import type { OpenClass } from './open-institute';
import type { Student } from './people';

const DAY_MS = 24 * 60 * 60 * 1000;

const firstOf = <T>(items: T[], share: number) => items.slice(0, Math.floor(items.length * share));

/** Works through a class's lessons as far as the student's pace goes, which may be mid-lesson. */
export async function study(
  db: Database,
  { api, id: studentId, pace, accuracy }: SignedIn & Student,
  { id: classId, revisionIds }: OpenClass,
  random: Random,
) {
  const reach = pace * revisionIds.length;
  const answerTo = (exercise: ExerciseRevision) => ({
    exerciseRevisionId: exercise.revisionId,
    answer: random() < accuracy ? rightAnswer(exercise) : wrongAnswer(exercise),
  });

  for (const [place, lessonRevisionId] of revisionIds.slice(0, Math.ceil(reach)).entries()) {
    // The API gives a student no key to a test.
    const { blocks, exercises } = await revisionContent(db, lessonRevisionId);
    const share = Math.min(reach - place, 1);
    const sentAt = Date.now();
    const work = {
      studentId,
      classId,
      sentAt,
      finishedAt: sentAt - Math.round((reach - place) * DAY_MS),
    };

    const blockIds = firstOf(blocks, share).map(({ id }) => id);
    await api.progress.viewBlocks({ studentId, classId, lessonRevisionId, blockIds });

    const practice = firstOf(
      exercises.filter(({ isTest }) => !isTest),
      share,
    ).map(answerTo);
    for (const given of practice.filter(({ answer }) => answer !== null)) {
      await api.work.submitAttempt({ ...work, ...given, id: randomUUID(), take: 1 });
    }

    const answers = exercises.filter(({ isTest }) => isTest).map(answerTo);
    if (share === 1 && answers.length > 0) {
      await api.work.submitTest({ ...work, id: randomUUID(), lessonRevisionId, answers });
    }
  }
}
