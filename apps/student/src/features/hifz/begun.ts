import type { AnswerOf, Portion } from '@icc/domain';
import { useStore } from 'zustand';
import { useStudent, type Student } from '../../offline';
import type { Kept } from '../work/kept';
import { sharedBetweenTabs } from '../work/work-in-hand';

/** Takes that aren't sent yet. They keep their portion, which may be planned again meanwhile. */
export interface Begun {
  /** Its outbox entry's, so that it can't be queued twice. */
  id: string;
  classId: string;
  portion: Portion;
  answer: AnswerOf<'recitation'>;
}

const opened = new WeakMap<Student, Kept<Begun>>();

function begunBy(student: Student) {
  const kept = opened.get(student) ?? sharedBetweenTabs(student.store<Begun>('portions'));
  if (!opened.has(student)) void kept.load();
  opened.set(student, kept);
  return kept;
}

/** By the portion's path. */
export function useBegun() {
  const kept = begunBy(useStudent());
  return { kept, ...useStore(kept.state) };
}
