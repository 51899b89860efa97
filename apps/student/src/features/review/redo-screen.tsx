import type { CorrectedItem } from '@icc/api';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ExercisePage, ExerciseView, isAnswered } from '../../players';
import { Button, goBack, Header, Notice } from '../../ui';
import { stopMedia, useIsRecording } from '../../ui/media';
import { answerToMend } from '../work/practice/answer-to-mend';
import { useWorkInHand } from '../work/work-in-hand';
import { TeachersFeedback } from './feedback/teachers-feedback';
import { ItemGate } from './item-gate';

function Redo({ item: { exercise, attempt }, classId }: { item: CorrectedItem; classId: string }) {
  const { t } = useTranslation(['review', 'work']);
  const { drafts, outbox } = useWorkInHand();
  const isRecording = useIsRecording();
  const { id: attemptId } = attempt;
  const path = `/classes/${classId}/corrections/${attemptId}` as const;
  const begun = { answer: answerToMend(exercise.kind, attempt) };
  const { answer } = useStore(drafts.state, ({ values }) => values[attemptId]) ?? begun;

  const send = useMutation({
    // A second tap waits for the first, and then finds its work queued.
    scope: { id: attemptId },
    async mutationFn() {
      await stopMedia();
      const isQueued = outbox
        .items()
        .some((write) => write.type === 'redoAttempt' && write.payload.attemptId === attemptId);
      if (isQueued) return;

      const given = (drafts.get(attemptId) ?? begun).answer;
      const payload = { classId, attemptId, take: attempt.take + 1, answer: given };
      await outbox.add({ type: 'redoAttempt', payload });
      await drafts.set(attemptId, undefined);
      goBack(path);
    },
  });

  if (attempt.status !== 'handedBack' && send.isIdle && !drafts.get(attemptId)) {
    return <Redirect href={path} />;
  }
  return (
    <ExercisePage
      header={<Header title={t('redo')} onClose={() => goBack(path)} />}
      notice={send.isError && <Notice tone="wrong" message={t('work:notSaved')} />}
      action={
        <Button
          label={t('work:send')}
          endIcon={SendHorizontal}
          isBusy={send.isPending || send.isSuccess}
          disabled={isRecording || !isAnswered(exercise, answer)}
          onPress={() => send.mutate()}
        />
      }
    >
      <TeachersFeedback exercise={exercise} attempt={attempt} offersRedo={false} />
      <ExerciseView
        exercise={exercise}
        answer={answer}
        onChange={(changed) => void drafts.set(attemptId, { answer: changed })}
      />
    </ExercisePage>
  );
}

export const RedoScreen = () => (
  <ItemGate>{(item, classId) => <Redo item={item} classId={classId} />}</ItemGate>
);
