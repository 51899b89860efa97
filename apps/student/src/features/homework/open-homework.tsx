import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhileInView, type Homework } from '../../offline';
import { ActionBar, Button, ConfirmSheet, Notice, Screen, Text } from '../../ui';
import { draftKey, handIn } from '../work/sitting/sitting';
import { useNow } from '../work/sitting/use-now';
import { useSitting, useWorkInHand } from '../work/work-in-hand';
import { Brief } from './brief';
import { openSitting, taskOf, withEdits } from './sitting';
import { TaskList } from './task-list';

function useTasks(homework: Homework) {
  const { state } = useWorkInHand().drafts;
  const drafts = useWhileInView(state.subscribe, () => state.getState().values);
  const begun = useSitting(homework.id);
  if (!begun) return homework.exercises.map((exercise) => taskOf(exercise));

  const sitting = withEdits(begun, homework, (key) => drafts[key]);
  return sitting.exercises.map((exercise) => taskOf(exercise, drafts[draftKey(sitting, exercise)]));
}

export function OpenHomework({ homework, header }: { homework: Homework; header: ReactNode }) {
  const { t } = useTranslation(['homework', 'work']);
  const work = useWorkInHand();
  const tasks = useTasks(homework);
  const isOverdue = Date.parse(homework.dueAt) < useNow(60_000);
  const [isAsking, setAsking] = useState(false);

  const open = useMutation({
    async mutationFn(exerciseId: string) {
      await openSitting(work, homework, randomUUID());
      router.navigate(
        `/classes/${homework.class.id}/homework/${homework.id}/exercises/${exerciseId}`,
      );
    },
  });
  const send = useMutation({
    mutationFn: async () => handIn(work, await openSitting(work, homework, randomUUID())),
  });

  function confirm() {
    // The sheet still takes taps while it closes.
    if (isAsking) send.mutate();
    setAsking(false);
  }

  const left = tasks.filter(({ isDone }) => !isDone);
  const [next] = left;
  const isBegun = left.length < tasks.length;
  const sending = { label: t('handIn'), isBusy: send.isPending, onPress: () => setAsking(true) };
  const actions = next ? (
    <ActionBar start={isBegun && <Button variant="outlined" {...sending} />}>
      <Button
        label={t(isBegun ? 'work:continue' : 'start')}
        endIcon={ArrowRight}
        onPress={() => open.mutate(next.exercise.id)}
      />
    </ActionBar>
  ) : (
    <Button endIcon={SendHorizontal} {...sending} />
  );

  return (
    <Screen
      ground="surface"
      header={header}
      footer={
        <>
          {(open.isError || send.isError) && <Notice tone="wrong" message={t('work:notSaved')} />}
          {actions}
        </>
      }
    >
      <Brief homework={homework} />
      {isOverdue && <Notice tone="awaiting" message={t('stillOpen')} />}
      <TaskList tasks={tasks} onOpen={open.mutate} />
      {next && (
        <Text variant="caption" tone="muted">
          {t('firstCounts')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={isAsking}
        title={t('confirm')}
        message={t(tasks.length > 0 ? 'work:overview.final' : 'confirmDone')}
        confirmLabel={t('handInNow')}
        cancelLabel={t('work:overview.keepWorking')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      >
        {next && (
          <Notice tone="awaiting" message={t('work:overview.open', { count: left.length })} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
