import type { Exercise } from '@icc/domain';
import { Checkbox, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { within, without } from '../../../editors';
import { useQueries } from '../../../platform';
import { Loaded } from '../../../ui';
import { ExerciseSummary } from '../../courses/lesson-editor/cards/exercise-card';
import { useDraft } from '../../courses/lesson-editor/draft/draft-provider';

/** A ticked exercise is copied with its id, by which the server can tell it from a test's. */
function Choice({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('editors');
  const isPicked = useDraft(({ draft }) => draft.exercises.some(({ id }) => id === exercise.id));
  const editDraft = useDraft((state) => state.edit);
  const edit = within(editDraft, 'exercises');

  return (
    <Checkbox
      label={
        <Stack component="span" gap={0} align="start">
          <Text span size="sm" c="dimmed">
            {t(`kinds.${exercise.kind}`)}
          </Text>
          <ExerciseSummary exercise={exercise} />
        </Stack>
      }
      checked={isPicked}
      onChange={() => edit((held) => (isPicked ? without(held, exercise.id) : [...held, exercise]))}
    />
  );
}

export function LessonPractice({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation('homework');
  const query = useQuery(useQueries().courses.lessonDraft.queryOptions({ input: { lessonId } }));
  const practice = query.data?.draft.exercises.filter(({ isTest }) => !isTest) ?? [];

  return (
    <Loaded query={query}>
      {() => (
        <Stack>
          {practice.map((exercise) => (
            <Choice key={exercise.id} exercise={exercise} />
          ))}
          {practice.length === 0 && <Text c="dimmed">{t('pick.none')}</Text>}
        </Stack>
      )}
    </Loaded>
  );
}
