import { isAutoMarked, kinds, LIMITS, type Exercise, type Kind } from '@icc/domain';
import { Checkbox, Divider, Group, Stack, Text } from '@mantine/core';
import { useCallback, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, within, type Edit } from './edit';
import type { ContentOf, EditorProps } from './editor';
import { CountInput } from './parts/count-input';
import { CueInput } from './parts/cue-input';
import { editors } from './table';
import { QuranFontContext } from './writing';

interface ExerciseEditorProps<K extends Kind = Kind> {
  exercise: Exercise<K>;
  edit: Edit<Exercise<K>>;
}

/** What every exercise has, around the editor of its kind. */
export function ExerciseEditor({ exercise, edit }: ExerciseEditorProps) {
  const { t } = useTranslation('editors');
  const { kind, prompt, points, isQuran = false } = exercise;
  const asking = kind === 'trueFalse' ? 'statement' : 'question';
  const role = kinds[kind].needsPrompt ? asking : 'instruction';
  const font = useMemo(() => ({ isQuran, setIsQuran: setter(edit, 'isQuran') }), [isQuran, edit]);

  return (
    <Stack>
      <CueInput
        cue={prompt}
        edit={within(edit, 'prompt')}
        name={t(`prompt.${role}`)}
        isOptional={role === 'instruction'}
        placeholder={t(`prompt.${role}Help`)}
      />
      <QuranFontContext value={font}>
        <KindEditor exercise={exercise} edit={edit} />
      </QuranFontContext>
      <Divider />
      <Group align="end" justify="space-between">
        <Stack gap={6}>
          <Checkbox
            label={t('isQuran')}
            checked={isQuran}
            onChange={({ target }) => font.setIsQuran(target.checked)}
          />
          <Text size="xs" c="dimmed">
            {t(isAutoMarked(kind) ? 'markedByApp' : 'markedByYou')}
          </Text>
        </Stack>
        <CountInput
          label={t('points')}
          min={0}
          max={LIMITS.points}
          value={points}
          onChange={setter(edit, 'points')}
        />
      </Group>
    </Stack>
  );
}

function KindEditor<K extends Kind>({ exercise, edit }: ExerciseEditorProps<K>) {
  const Editor: ComponentType<EditorProps<K>> = editors[exercise.kind].Editor;
  const editContent = useCallback<Edit<ContentOf<K>>>(
    (update) => edit((current) => ({ ...current, ...update(current) })),
    [edit],
  );
  return <Editor content={exercise} edit={editContent} />;
}
