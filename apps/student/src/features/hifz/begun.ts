import type { AnswerOf, Portion } from '@icc/domain';
import { useEffect } from 'react';
import { useWhileInView } from '../../offline';
import { useWorkInHand } from '../work/work-in-hand';

/** Takes that aren't sent yet. They keep their portion, which may be planned again meanwhile. */
export interface Begun {
  /** Its outbox entry's, so that it can't be queued twice. */
  id: string;
  classId: string;
  portion: Portion;
  answer: AnswerOf<'recitation'>;
}

export function useBegun() {
  const kept = useWorkInHand().portions;
  useEffect(() => void kept.load(), [kept]);
  return { kept, ...useWhileInView(kept.state.subscribe, kept.state.getState) };
}
