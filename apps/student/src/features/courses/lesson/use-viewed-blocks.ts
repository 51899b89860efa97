import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { usePendingWork, useStudent, type Lesson } from '../../../offline';

const BATCH_MS = 1_000;

/** The blocks that have been on screen. New ones go to the outbox together, and on leaving. */
export function useViewedBlocks(lesson: Lesson) {
  const { outbox } = useStudent();
  const [seen, setSeen] = useState<ReadonlySet<string>>(new Set());
  const queued = usePendingWork().flatMap(({ type, payload }) =>
    type === 'viewBlocks' && payload.lessonId === lesson.id ? payload.blockIds : [],
  );
  const recorded = new Set([...lesson.viewedBlockIds, ...queued]);
  const blockIds = lesson.blocks
    .map(({ id }) => id)
    .filter((id) => recorded.has(id) || seen.has(id));
  // A covered lesson doesn't follow the outbox, and so remembers what it has put there.
  const stored = useRef<string[]>([]);

  const record = useEffectEvent(() => {
    if (lesson.class.isArchived) return;
    const { id: lessonId, revisionId: lessonRevisionId } = lesson;
    const payload = { classId: lesson.class.id, lessonId, lessonRevisionId, blockIds };
    // If the device is full, these blocks stay news and go with the next batch.
    outbox.add({ type: 'viewBlocks', payload }).then(
      () => (stored.current = blockIds),
      () => undefined,
    );
  });

  const recordNews = useEffectEvent(() => {
    if (blockIds.some((id) => !recorded.has(id) && !stored.current.includes(id))) record();
  });

  useEffect(() => {
    const timer = setInterval(() => recordNews(), BATCH_MS);
    const leaving = AppState.addEventListener('change', () => recordNews());
    return () => {
      clearInterval(timer);
      leaving.remove();
      recordNews();
    };
  }, []);

  // With nothing to read, opening the lesson is what starts it.
  const startsByOpening = lesson.blocks.length === 0 && !lesson.isCompleted;
  useEffect(() => {
    if (startsByOpening) record();
  }, [startsByOpening]);

  return {
    count: blockIds.length,
    onView: (ids: string[]) =>
      setSeen((held) => (ids.every((id) => held.has(id)) ? held : new Set([...held, ...ids]))),
  };
}
