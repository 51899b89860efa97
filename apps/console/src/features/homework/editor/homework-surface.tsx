import type { Course } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { Stack } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { setter, VersionInput } from '../../../editors';
import { AudioField } from '../../../ui/media';
import { ZonedTimeInput } from '../../../ui/zoned-time-input';
import { isHomework, narrowed, type Draft } from '../../courses/lesson-editor/draft/draft';
import { useDraft } from '../../courses/lesson-editor/draft/draft-provider';
import { Heading } from '../../courses/lesson-editor/heading';
import { ExerciseSection } from '../../courses/lesson-editor/sections/exercise-section';
import { PracticePicker } from './practice-picker';

/** Everything that a teacher writes in a homework. */
export const HomeworkSurface = memo(function HomeworkSurface({ course }: { course: Course }) {
  const { t } = useTranslation('homework');
  return (
    <>
      <Heading label={t('editor.title')} />
      <Brief />
      <ExerciseSection name="homework">
        <PracticePicker course={course} />
      </ExerciseSection>
    </>
  );
});

const briefOf = ({ draft }: { draft: Draft }) =>
  isHomework(draft) && { instructions: draft.instructions, voice: draft.voice, dueAt: draft.dueAt };

function Brief() {
  const { t } = useTranslation('homework');
  const brief = useDraft(useShallow(briefOf));
  const editDraft = useDraft((state) => state.edit);
  if (!brief) return null;

  const edit = narrowed(editDraft, isHomework);
  return (
    <Stack>
      <ZonedTimeInput
        label={t('dueTime')}
        styles={{ wrapper: { maxWidth: '16rem' } }}
        value={brief.dueAt}
        onChange={setter(edit, 'dueAt')}
      />
      <VersionInput
        label={t('editor.instructions')}
        placeholder={t('editor.instructionsHelp')}
        multiline
        data-tall
        maxLength={LIMITS.instructions}
        value={brief.instructions}
        onChange={setter(edit, 'instructions')}
      />
      <AudioField label={t('editor.voice')} value={brief.voice} onChange={setter(edit, 'voice')} />
    </Stack>
  );
}
