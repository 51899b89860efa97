import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCachedQuery, useStudent } from '../../offline';
import { goBack, Notice } from '../../ui';
import { stopMedia } from '../../ui/media';
import { AskTeacher } from '../messages/ask-teacher';
import { Feedback } from '../work/practice/feedback';
import { PracticeView } from '../work/practice/practice-view';
import { draftKey } from '../work/sitting/sitting';
import { useLoadWork, useSitting, useWorkInHand } from '../work/work-in-hand';
import { taskOf } from './sitting';

type Params = Record<'classId' | 'homeworkId' | 'exerciseId', string>;

export function HomeworkExerciseScreen() {
  const { t } = useTranslation('work');
  const { classId, homeworkId, exerciseId } = useLocalSearchParams<Params>();
  const { drafts } = useWorkInHand();
  const { values, isUnsaved } = useStore(drafts.state);
  const sitting = useSitting(homeworkId);
  const { reads } = useStudent();
  const homework = useCachedQuery(reads.homework(classId, homeworkId), { passive: true }).data;
  if (!useLoadWork()) return null;

  const path = `/classes/${classId}/homework/${homeworkId}` as const;
  const exercise = sitting?.exercises.find(({ id }) => id === exerciseId);
  if (!sitting || !exercise) return <Redirect href={path} />;

  const key = draftKey(sitting, exercise);
  const { answer, marked } = taskOf(exercise, values[key]);
  const number = sitting.exercises.indexOf(exercise) + 1;
  const next = sitting.exercises[number];
  // A recording that is still running becomes its answer first.
  const leaveFor = (id?: string) =>
    void stopMedia().then(() => (id ? router.setParams({ exerciseId: id }) : goBack(path)));

  return (
    <PracticeView
      key={key}
      countsFirstAnswer
      {...{ exercise, number, answer, marked }}
      total={sitting.exercises.length}
      help={homework && <AskTeacher about={homework} exercise={{ id: exercise.id, number }} />}
      feedback={
        <>
          {isUnsaved && <Notice tone="wrong" message={t('notSaved')} />}
          {marked && <Feedback marked={marked} />}
        </>
      }
      onChange={(changed) => {
        if (!drafts.get(key)?.isChecked) void drafts.set(key, { answer: changed });
      }}
      onCheck={() => void drafts.set(key, { answer, isChecked: true })}
      onContinue={() => leaveFor(next?.id)}
      onClose={() => leaveFor()}
    />
  );
}
