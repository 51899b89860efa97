import { exerciseProblems, localise, type Exercise } from '@icc/domain';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  editors,
  ExerciseEditor,
  gistOf,
  useWriting,
  within,
  withinItem,
} from '../../../../editors';
import { useDraft, useDraftStore } from '../draft/draft-provider';
import { Card } from './card';
import type { CardPlace } from './card-menu';
import { Excerpt } from './excerpt';
import { versionNotes } from './versions';

export const ExerciseCard = memo(function ExerciseCard(place: CardPlace) {
  const { t } = useTranslation(['lesson', 'editors']);
  const writing = useWriting();
  const exercise = useDraft(({ draft }) => draft.exercises.find(({ id }) => id === place.id));
  const editDraft = useDraftStore().getState().edit;
  const edit = useMemo(
    () => withinItem<Exercise>(within(editDraft, 'exercises'), place.id),
    [editDraft, place.id],
  );
  if (!exercise) return null;

  return (
    <Card
      {...place}
      icon={editors[exercise.kind].icon}
      name={t(`editors:kinds.${exercise.kind}`)}
      notes={[t('points', { count: exercise.points }), ...versionNotes(exercise, writing.language)]}
      problems={exerciseProblems(exercise)}
      summary={<ExerciseSummary exercise={exercise} />}
    >
      <ExerciseEditor exercise={exercise} edit={edit} />
    </Card>
  );
});

export function ExerciseSummary({ exercise }: { exercise: Exercise }) {
  const writing = useWriting();
  return (
    <>
      <Excerpt text={localise(exercise.prompt.text, writing)} />
      <Excerpt text={gistOf(exercise, writing)} font={exercise.isQuran ? 'quran' : 'arabic'} />
    </>
  );
}
