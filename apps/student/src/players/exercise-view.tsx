import { isKind, type Kind, type PublishedExercise } from '@icc/domain';
import { SPACE } from '@icc/theme';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../ui';
import { ArabicVariant } from './parts/content-text';
import type { Player, PlayerProps } from './player';
import { Prompt } from './prompt';
import { players } from './table';

interface AnswerViewProps<K extends Kind>
  extends
    Pick<PlayerProps<K>, 'answer' | 'isSolution'>,
    Partial<Pick<PlayerProps<K>, 'marks' | 'onChange'>> {
  exercise: PublishedExercise<K>;
}

/** An exercise's player. Without `onChange`, it only shows the answer. */
export function AnswerView<K extends Kind>(props: AnswerViewProps<K>) {
  const { exercise, answer, marks = null, onChange, isSolution } = props;
  const KindPlayer: Player<K> = players[exercise.kind];
  return (
    <ArabicVariant value={exercise.isQuran ? 'quran' : 'arabic'}>
      <View style={styles.spaced}>
        <KindPlayer
          key={exercise.revisionId}
          question={exercise.question}
          answerKey={exercise.key}
          answer={answer}
          marks={marks}
          isSolution={isSolution}
          readOnly={!onChange}
          onChange={(changed) => onChange?.(changed)}
        />
      </View>
    </ArabicVariant>
  );
}

/** Stands in the place of an exercise or block that is newer than this build. */
export function UpdateNotice() {
  const { t } = useTranslation('players');
  return <Notice icon={CircleArrowUp} message={t('updateApp')} />;
}

export function ExerciseView<K extends Kind>(props: AnswerViewProps<K>) {
  const { kind, prompt } = props.exercise;
  if (!isKind(kind)) return <UpdateNotice />;
  return (
    <View style={styles.spaced}>
      <Prompt kind={kind} prompt={prompt} />
      <AnswerView {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { gap: SPACE.lg } });
