import { LIMITS } from '@icc/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PendingWrite, Write } from '../../offline';
import { useWorkInHand } from '../work/work-in-hand';

export type Topic = Omit<Write<'askQuestion'>['payload'], 'body'>;

export const unsentQuestions = (pending: readonly PendingWrite[], classId: string) =>
  pending.flatMap((write) =>
    write.type === 'askQuestion' && write.payload.classId === classId ? [write] : [],
  );

/** A question being written. Each keystroke is kept on the device until the outbox has it. */
export function useQuestion(topic: Topic, onAsked?: (id: string) => void) {
  const { t } = useTranslation('messages');
  const { outbox, questions: drafts } = useWorkInHand();
  const key = [topic.classId, topic.tag?.id, topic.tag?.exercise?.id].join();
  const text = useStore(drafts.state, ({ values }) => values[key] ?? '');
  const isAsking = useRef(false);
  useEffect(() => void drafts.load(), [drafts]);

  const { mutate, isError } = useMutation({
    async mutationFn(body: string) {
      const id = await outbox.add({ type: 'askQuestion', payload: { ...topic, body } });
      if (drafts.get(key)?.trim() === body) await drafts.set(key, undefined);
      onAsked?.(id);
    },
    onSettled: () => (isAsking.current = false),
  });

  return {
    field: {
      value: text,
      maxLength: LIMITS.message,
      error: isError ? t('notSaved') : undefined,
      onChangeText: (typed: string) => void drafts.set(key, typed || undefined),
    },
    isReady: text.trim() !== '',
    ask: () => {
      if (isAsking.current) return;
      isAsking.current = true;
      mutate(text.trim());
    },
  };
}
