import type { AnswerOf, PublishedExercise } from '@icc/domain';
import { useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useWhileInView, type Lesson } from '../../../offline';
import { stopMedia } from '../../../ui/media';
import { latestAttempt, queuedAttempt } from '../standing';
import { useWorkInHand } from '../work-in-hand';

/**
 * An exercise's draft, or else its last attempt. Between a tap on Check and the verdict, the screen
 * is drawn once: nothing here follows the stages of saving and sending.
 */
export function usePractice(lesson: Lesson, exercise: PublishedExercise) {
  const { drafts, outbox } = useWorkInHand();
  const { revisionId } = exercise;
  const draft = useStore(drafts.state, ({ values }) => values[revisionId]);
  const isAnswering = draft !== undefined && !lesson.class.isArchived;

  const readQueued = () => queuedAttempt(exercise, outbox.items())?.payload;
  const queued = useWhileInView(outbox.subscribe, () => (isAnswering ? undefined : readQueued()));
  const shown = useMemo(
    () => (isAnswering ? null : latestAttempt(exercise, lesson, queued)),
    [isAnswering, exercise, lesson, queued],
  );

  const isSaving = useRef(false);
  const [wasNotSaved, setNotSaved] = useState(false);

  async function save() {
    await stopMedia();
    const payload = {
      classId: lesson.class.id,
      lessonId: lesson.id,
      exerciseRevisionId: revisionId,
      answer: drafts.get(revisionId)?.answer ?? null,
      take: (latestAttempt(exercise, lesson, readQueued())?.take ?? 0) + 1,
    };
    await outbox.add({ type: 'submitAttempt', payload });
    await drafts.set(revisionId, undefined);
  }

  return {
    answer: draft?.answer ?? null,
    shown,
    wasNotSaved,
    change: (answer: AnswerOf | null) => void drafts.set(revisionId, { answer }),
    check: () => {
      if (isSaving.current) return;
      isSaving.current = true;
      if (wasNotSaved) setNotSaved(false);
      void save()
        .catch(() => setNotSaved(true))
        .finally(() => (isSaving.current = false));
    },
  };
}
