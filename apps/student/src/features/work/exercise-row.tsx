import { isKind, splitWords, type Exercise } from '@icc/domain';
import { RADIUS } from '@icc/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badges, makeStyles, TappableRow, Text, useLocalise } from '../../ui';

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

  const disc = (
    <View style={[styles.number, isDone && styles.done]}>
      <Text
        variant="label"
        size={15}
        tone={isDone ? 'primary' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {String(number)}
      </Text>
    </View>
  );

  return (
    <TappableRow role="button" start={disc} onPress={onPress}>
      <Text>
        {prompt || t(isKind(exercise.kind) ? `instruction.${exercise.kind}` : 'updateApp')}
      </Text>
      {children && <Badges>{children}</Badges>}
    </TappableRow>
  );
}

const useStyles = makeStyles(({ colours }) => ({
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
}));
