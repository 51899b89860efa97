import { isKind, splitWords, type Exercise } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, makeStyles, Tappable, Text, useLocalise } from '../../ui';

const MOST_WORDS = 16;

/** Shortened between words, since Arabic is never cut inside one. */
function opening(text: string) {
  const words = splitWords(text);
  return words.length > MOST_WORDS ? `${words.slice(0, MOST_WORDS).join(' ')}…` : text;
}

interface ExerciseRowProps {
  exercise: Pick<Exercise, 'kind' | 'prompt'>;
  number: number;
  isDone: boolean;
  onPress: () => void;
  /** How it stands. */
  children?: ReactNode;
}

export function ExerciseRow({ exercise, number, isDone, onPress, children }: ExerciseRowProps) {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const prompt = opening(useLocalise()(exercise.prompt.text));

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={[styles.number, isDone && styles.done]}>
        <Text variant="label" size={15} tone={isDone ? 'primary' : 'muted'}>
          {String(number)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text>
          {prompt || t(isKind(exercise.kind) ? `instruction.${exercise.kind}` : 'updateApp')}
        </Text>
        {children && <View style={styles.standing}>{children}</View>}
      </View>
      <Icon icon={ChevronRight} size={20} tone="muted" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    minHeight: 36,
    borderWidth: 1.5,
    borderColor: colours.line,
    borderRadius: RADIUS.round,
  },
  done: { borderColor: colours.primary.border, backgroundColor: colours.primary.tint },
  words: { flex: 1, gap: SPACE.xs },
  standing: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
}));
