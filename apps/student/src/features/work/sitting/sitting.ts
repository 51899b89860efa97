import type { PublishedExercise } from '@icc/domain';
import { clockLag, steadyNow } from '../../../device/steady-clock';
import type { Lesson, Write } from '../../../offline';
import type { WorkInHand } from '../work-in-hand';
import { finishTime, timeLeft, type Timing } from './timing';

interface Paper extends Timing {
  /** Also its id in the outbox and on the server, which is why it can't arrive twice. */
  id: string;
  classId: string;
  exercises: PublishedExercise[];
  /** It takes no more answers, and is on its way to the outbox. */
  isClosed: boolean;
}

/** One try at a test or a homework. It holds its own questions, so republishing can't change them. */
export type Sitting = Paper &
  (
    | { lessonId: string; lessonRevisionId: string }
    | { homeworkId: string; homeworkRevisionId: string }
  );

export const draftKey = (sitting: Sitting, { revisionId }: PublishedExercise) =>
  `${sitting.id}:${revisionId}`;

export const isOver = (sitting: Sitting, now: number): boolean =>
  sitting.isClosed || timeLeft(sitting, now) === 0;

export const ownerOf = (sitting: Sitting) =>
  'homeworkId' in sitting ? sitting.homeworkId : sitting.lessonId;

/** Rejects if the device can't keep the sitting. One that is already open stays as it is. */
export async function startSitting({ sittings }: WorkInHand, lesson: Lesson, id: string) {
  await sittings.add(lesson.id, {
    id,
    classId: lesson.class.id,
    lessonId: lesson.id,
    lessonRevisionId: lesson.revisionId,
    exercises: lesson.exercises.filter(({ isTest }) => isTest),
    startedAt: steadyNow(),
    lag: clockLag.getState() ?? undefined,
    minutes: lesson.test.minutes,
    isClosed: false,
  });
}

function writeOf(sitting: Sitting, answers: Write<'submitTest'>['payload']['answers']): Write {
  if ('homeworkId' in sitting) {
    const { classId, homeworkId, homeworkRevisionId } = sitting;
    return {
      type: 'submitHomework',
      payload: { classId, homeworkId, homeworkRevisionId, answers },
    };
  }
  const { classId, lessonId, lessonRevisionId } = sitting;
  return { type: 'submitTest', payload: { classId, lessonId, lessonRevisionId, answers } };
}

/**
 * Moves a sitting to the outbox. Each step can be repeated, so after a crash or a full disk it is
 * simply called again.
 */
export async function handIn({ sittings, drafts, outbox }: WorkInHand, sitting: Sitting) {
  const { id, exercises } = sitting;
  const ownerId = ownerOf(sitting);
  await sittings.load();
  if (sittings.get(ownerId)?.id !== id) return;

  await sittings.set(ownerId, { ...sitting, isClosed: true });
  if (!(await drafts.load())) throw new Error('The answers could not be read.');

  const answers = exercises.map((exercise) => ({
    exerciseRevisionId: exercise.revisionId,
    answer: drafts.get(draftKey(sitting, exercise))?.answer ?? null,
  }));
  await outbox.add(writeOf(sitting, answers), { id, createdAt: finishTime(sitting) });

  // The answers outlive the sitting, or a repeat could send it empty.
  if (!(await sittings.set(ownerId, undefined))) return;
  await Promise.all(
    exercises.map((exercise) => drafts.set(draftKey(sitting, exercise), undefined)),
  );
}
