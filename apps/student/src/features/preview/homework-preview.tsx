import type { PreviewScene } from '@icc/api';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen } from '../../ui';
import { Brief } from '../homework/brief';
import { taskOf } from '../homework/sitting';
import { TaskList } from '../homework/task-list';
import { useTrial } from './use-trial';

type HomeworkScene = Extract<PreviewScene, { type: 'homework' }>;

export function HomeworkPreview({ draft, focusId, timeZone }: HomeworkScene) {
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
      <Brief homework={draft} timeZone={timeZone} />
      <TaskList tasks={exercises.map((exercise) => taskOf(exercise))} onOpen={open} />
    </Screen>
  );
}
