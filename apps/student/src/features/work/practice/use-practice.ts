import { isAutoMarked, type AnswerOf, type PublishedExercise } from '@icc/domain';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useWhileInView, type Lesson, type Write } from '../../../offline';
import { stopMedia } from '../../../ui/media';
import { latestAttempt, queuedAttempt } from '../standing';
import { useWorkInHand, type Draft } from '../work-in-hand';

interface Checked {
  draft: Draft;
  payload: Write<'submitAttempt'>['payload'];
}

/**
 * An exercise's draft, or else its last attempt. A verdict shows at the tap, and is withdrawn if
 * the device can't store the answer. Work for the teacher is called saved only once it has been.
 */
export function usePractice(lesson: Lesson, exercise: PublishedExercise) {
  const { drafts, outbox } = useWorkInHand();
  const { revisionId } = exercise;
  const [checked, setChecked] = useState<Checked>();
  const [wasNotSaved, setNotSaved] = useState(false);
  /** Set while an answer is being stored, with what the student last asked to do next. */
  const saving = useRef<{ moveOn?: () => void }>(null);

  const draft = useStore(drafts.state, ({ values }) =>
    values[revisionId] === checked?.draft ? undefined : values[revisionId],
  );
  const isAnswering = draft !== undefined && !lesson.class.isArchived;
  const readQueued = () => queuedAttempt(exercise, outbox.items())?.payload;
  const queued = useWhileInView(outbox.subscribe, () =>
    checked && checked.draft === drafts.get(revisionId) ? checked.payload : readQueued(),
  );
  const latest = useMemo(() => latestAttempt(exercise, lesson, queued), [exercise, lesson, queued]);

  async function save(payload: Checked['payload']) {
    saving.current = {};
    try {
      await outbox.add({ type: 'submitAttempt', payload });
      void drafts.set(revisionId, undefined);
      saving.current.moveOn?.();
    } catch {
      setChecked(undefined);
      setNotSaved(true);
    } finally {
      saving.current = null;
    }
  }

  /** Nobody moves on from a verdict whose answer turns out not to have been stored. */
  const onceSaved = useCallback((moveOn: () => void) => {
    if (saving.current) saving.current = { moveOn };
    else moveOn();
  }, []);

  const change = (answer: AnswerOf | null) =>
    onceSaved(() => void drafts.set(revisionId, { answer }));

  function check() {
    const given = drafts.get(revisionId);
    if (saving.current || !given) return;
    const payload = {
      classId: lesson.class.id,
      lessonId: lesson.id,
      exerciseRevisionId: revisionId,
      answer: given.answer,
      take: (latest?.take ?? 0) + 1,
    };
    void stopMedia();
    setNotSaved(false);
    if (isAutoMarked(exercise.kind)) setChecked({ draft: given, payload });
    void save(payload);
  }

  const shown = isAnswering ? null : latest;
  return { answer: draft?.answer ?? null, shown, wasNotSaved, change, check, onceSaved };
}
