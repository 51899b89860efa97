import { oncePer, type AnswerOf } from '@icc/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Store } from '../../device/store';
import { useStudent, type Student } from '../../offline';
import type { Begun } from '../hifz/begun';
import { createKept, type Kept } from './kept';
import type { Sitting } from './sitting/sitting';

export interface Draft {
  answer: AnswerOf | null;
  /** In homework, its mark has been shown, and so it can no longer be changed. */
  isChecked?: boolean;
}

/** What a student has begun and not yet handed to the outbox. */
export interface WorkInHand {
  /** By exercise revision in practice, and by `draftKey` in a sitting. */
  drafts: Kept<Draft>;
  /** By lesson or homework. */
  sittings: Kept<Sitting>;
  /** For the teacher, by what they are about. */
  questions: Kept<string>;
  /** By the portion's path. */
  portions: Kept<Begun>;
  outbox: Student['outbox'];
}

function sharedBetweenTabs<T>(store: Store<T>) {
  const kept = createKept(store);
  store.watch(() => void kept.load());
  return kept;
}

const workOf = oncePer((student: Student): WorkInHand => ({
  drafts: sharedBetweenTabs(student.store('drafts')),
  sittings: sharedBetweenTabs(student.store('sittings')),
  questions: sharedBetweenTabs(student.store('questions')),
  portions: sharedBetweenTabs(student.store('portions')),
  outbox: student.outbox,
}));

export const useWorkInHand = (): WorkInHand => workOf(useStudent());

/** Reads the device afresh, and says whether it has been read at all. */
export function useLoadWork(): boolean {
  const { drafts, sittings } = useWorkInHand();
  useEffect(() => {
    void sittings.load();
    void drafts.load();
  }, [sittings, drafts]);

  const hasDrafts = useStore(drafts.state, ({ isLoaded }) => isLoaded);
  return useStore(sittings.state, ({ isLoaded }) => isLoaded) && hasDrafts;
}

export const useSitting = (ownerId: string): Sitting | undefined =>
  useStore(useWorkInHand().sittings.state, ({ values }) => values[ownerId]);
