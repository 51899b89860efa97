import { kinds, type Exercise, type Kind } from '@icc/domain';
import { Stack } from '@mantine/core';
import { useCallback, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, within, type Edit } from './edit';
import type { ContentOf, EditorProps } from './editor';
import { ExerciseSettings } from './exercise-settings';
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
        placeholder={t(`prompt.${role}Help`)}
        isOptional={role === 'instruction'}
      />
      <QuranFontContext value={font}>
        <KindEditor exercise={exercise} edit={edit} />
      </QuranFontContext>
      <ExerciseSettings kind={kind} points={points} isQuran={isQuran} edit={edit} />
    </Stack>
  );
}

function KindEditor<K extends Kind>({ exercise, edit }: ExerciseEditorProps<K>) {
  const { question, key }: ContentOf<K> = exercise;
  const Editor: ComponentType<EditorProps<K>> = editors[exercise.kind].Editor;
  const editContent = useCallback<Edit<ContentOf<K>>>(
    (update) => edit((current) => ({ ...current, ...update(current) })),
    [edit],
  );
  // Typing the prompt leaves the rest as it is.
  return useMemo(
    () => <Editor content={{ question, key }} edit={editContent} />,
    [Editor, question, key, editContent],
  );
}
