import type { HomeworkDraft } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen } from '../../ui';
import { Brief } from '../homework/brief';
import { taskOf } from '../homework/sitting';
import { TaskList } from '../homework/task-list';
import { useTrial } from './use-trial';

export function HomeworkPreview({
  draft,
  focusId,
}: {
  draft: HomeworkDraft;
  focusId: string | null;
}) {
  const { t } = useTranslation('homework');
  const { exercises, open, trial } = useTrial(draft.exercises, focusId, {
    countsFirstAnswer: true,
  });
  const [first] = exercises;
  if (trial) return trial;

  return (
    <Screen
      ground="surface"
      header={<Header title={t('one')} />}
      footer={first && <Button label={t('start')} onPress={() => open(first.id)} />}
    >
      <Brief homework={draft} />
      <TaskList tasks={exercises.map((exercise) => taskOf(exercise))} onOpen={open} />
    </Screen>
  );
}
