import { recallWords, splitWords, type Verdict } from '@icc/domain';
import { SIZE } from '@icc/theme';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Directed, Notice } from '../ui';
import { ContentText } from './parts/content-text';
import { wordFace } from './parts/faces';
import { Hint } from './parts/hint';
import { OptionList } from './parts/option-list';
import { Tile } from './parts/tile';
import { usePartStyles, verdictIn } from './parts/verdict';
import { WordFlow } from './parts/word-flow';
import type { PlayerProps } from './player';

/** Only the latest words stay in view, so that a long passage never pushes the choices away. */
const WORDS_IN_VIEW = 6;

const shownWord = (text: string, verdict?: Verdict) => ({
  text,
  view: verdict ? (
    <Tile readOnly face={wordFace(text, text)} verdict={verdict} />
  ) : (
    <ContentText text={text} />
  ),
});

export function MemoryRecallPlayer(props: PlayerProps<'memoryRecall'>) {
  const { question, answer, onChange, marks, readOnly, answerKey } = props;
  const { t } = useTranslation('players');
  const looks = usePartStyles();
  const chosen = answer?.words ?? [];
  const opening = splitWords(question.opening).map((word) => shownWord(word));

  if (readOnly) {
    const given = chosen.map((word, step) => shownWord(word, verdictIn(marks, step)));
    return <WordFlow words={[...opening, ...given]} style={styles.passage} />;
  }

  // Practice goes on from the right word. A test has no key, and goes on from the chosen one.
  const recited = answerKey ? recallWords(answerKey).slice(0, chosen.length) : chosen;
  const soFar = [...opening, ...recited.map((word) => shownWord(word))];
  const step = question.steps[chosen.length];
  const gap = {
    text: '',
    view: <View style={[looks.part, looks.empty, looks.selected, styles.gap]} />,
  };
  const lastWord = recited.at(-1);
  const wasRight = lastWord === chosen.at(-1);

  return (
    <View style={styles.step}>
      <Directed direction="rtl" style={styles.step}>
        <WordFlow
          words={step ? [...soFar.slice(-WORDS_IN_VIEW), gap] : soFar}
          style={[styles.passage, step && styles.steady]}
        />
        {step && (
          <OptionList
            isGrid
            role="button"
            options={step.options.map((word, place) => wordFace(String(place), word))}
            chosenIds={[]}
            onChoose={(place) =>
              onChange({ words: [...chosen, step.options[Number(place)] ?? ''] })
            }
          />
        )}
      </Directed>
      {lastWord !== undefined &&
        (answerKey ? (
          <Notice
            tone={wasRight ? 'right' : 'wrong'}
            message={t(wasRight ? 'recall.right' : 'recall.wrong', { word: lastWord })}
          />
        ) : (
          <Button
            variant="plain"
            icon={Undo2}
            label={t('recall.undo')}
            onPress={() => onChange({ words: chosen.slice(0, -1) })}
          />
        ))}
      {step && (
        <Hint
          text={t('recall.step', { number: chosen.length + 1, total: question.steps.length })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 12 },
  passage: { justifyContent: 'center', alignContent: 'center' },
  steady: { rowGap: 0, minHeight: 128 },
  gap: { width: 80, height: SIZE.target },
});
