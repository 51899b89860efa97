import { isFilled, oncePer, type Kind, type PublishedExercise } from '@icc/domain';
import { SPACE, type Theme } from '@icc/theme';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, makeStyles, Text, ThemeContext, useTheme } from '../ui';
import { solutionOf, type MarkedAnswer } from './answers';
import { AnswerView } from './exercise-view';

/** Their verdicts already point at the right answer. */
const CORRECTED_IN_PLACE = new Set<Kind>([
  'multipleChoice',
  'trueFalse',
  'letterRecognition',
  'findWord',
  'tracing',
]);

/** The answer to draw beneath a marked one; null where there is none, or it would add nothing. */
export function correctionFor(
  exercise: PublishedExercise,
  marked: MarkedAnswer,
  forTeacher = false,
) {
  if (marked.outcome === 'handedBack' && !forTeacher) return null;
  if (exercise.kind === 'writtenAnswer') {
    const text = exercise.key?.modelAnswer ?? '';
    return isFilled(text) && (forTeacher || marked.outcome !== 'awaiting') ? { text } : null;
  }
  const isShown = marked.answer !== null && CORRECTED_IN_PLACE.has(exercise.kind);
  return marked.outcome === 'right' || isShown ? null : solutionOf(exercise);
}

/** What is chosen in a correction is right, and must not take the colour of a red brand. */
const inGreen = oncePer(({ colours, ...theme }: Theme): Theme => ({
  ...theme,
  colours: { ...colours, primary: colours.right },
}));

interface CorrectionProps {
  exercise: PublishedExercise;
  solution: MarkedAnswer['answer'];
}

export function Correction({ exercise, solution }: CorrectionProps) {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const theme = inGreen(useTheme());
  const title = t(exercise.kind === 'writtenAnswer' ? 'modelAnswer' : 'rightAnswer');

  // It takes the focus, since it holds no control by which a keyboard could scroll to it.
  return (
    <View tabIndex={0} role="group" aria-label={title} style={styles.correction}>
      <View style={styles.title}>
        <Icon icon={Lightbulb} size={18} tone="right" />
        <Text variant="label" tone="right">
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      <ThemeContext value={theme}>
        <AnswerView isSolution exercise={exercise} answer={solution} />
      </ThemeContext>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  correction: { gap: 12, marginTop: SPACE.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rule: { flex: 1, height: 1, backgroundColor: colours.line },
}));
