import {
  placeHaraka,
  vowellingWords,
  type Haraka,
  type Verdict,
  type VowellingLetter,
  type VowellingWord,
} from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directed, makeStyles } from '../ui';
import { ContentText } from './parts/content-text';
import { letterFace } from './parts/faces';
import { HarakaPalette } from './parts/haraka-palette';
import { TappableWords } from './parts/tappable-words';
import { Tile } from './parts/tile';
import { verdictIn } from './parts/verdict';
import { WordPages } from './parts/word-pages';
import type { PlayerProps } from './player';

const openIn = ({ letters }: VowellingWord) => letters.filter(({ isOpen }) => isOpen);

/** A word is drawn whole, so that it joins, and its letters are chosen from a row beneath. */
export function VowellingPlayer(props: PlayerProps<'vowelling'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  const styles = useStyles();
  const [pickedId, setPickedId] = useState<string>();

  const words = vowellingWords(question, answer);
  const open = words.flatMap(openIn);
  const inHand = readOnly ? undefined : (open.find(({ id }) => id === pickedId) ?? open[0]);
  const isInHand = ({ letters }: VowellingWord) => letters.some((letter) => letter === inHand);

  // A letter left bare is a mistake here, and not a right choice to point out.
  function verdictOn(letters: VowellingLetter[]): Verdict | undefined {
    const verdicts = letters.flatMap(({ id }) => verdictIn(marks, id) ?? []);
    if (verdicts.length === 0) return undefined;
    return verdicts.every((verdict) => verdict === 'right') ? 'right' : 'wrong';
  }

  function place(letter: VowellingLetter, { name, sign }: Haraka) {
    onChange(placeHaraka(answer, letter.id, sign));
    const isFinished = name !== 'shadda' && !letter.placed.includes(sign);
    if (isFinished) setPickedId((open[open.indexOf(letter) + 1] ?? letter).id);
  }

  const isMistaken = ({ letters }: VowellingWord) =>
    verdictOn(letters) === 'wrong' && letters.some(({ placed }) => placed !== '');
  const spelledOut = words.filter((word) => isInHand(word) || isMistaken(word));
  const stops = words.filter((word) => openIn(word).length > 0);
  const current = words.find(isInHand);
  const pick = (word?: VowellingWord) => setPickedId(word && openIn(word)[0]?.id);

  const drawWords = (shown: VowellingWord[]) =>
    words.length === 1 || props.isSolution ? (
      <ContentText
        text={shown.map(({ text }) => text).join(' ')}
        size={words.length === 1 ? 48 : undefined}
        align="center"
      />
    ) : (
      <TappableWords
        role="radio"
        label={t('words')}
        readOnly={readOnly}
        onTap={(position) => pick(shown[position])}
        words={shown.map((word) => ({
          text: word.text,
          isSelected: word === current,
          isFixed: !stops.includes(word),
          verdict: verdictOn(word.letters),
        }))}
      />
    );

  return (
    <View style={styles.player}>
      {current ? (
        <WordPages words={words} stops={stops} current={current} onTurn={pick}>
          {drawWords}
        </WordPages>
      ) : (
        drawWords(words)
      )}
      {spelledOut.map((word, index) => (
        <Directed
          key={index}
          direction="rtl"
          role="radiogroup"
          aria-label={t('letters')}
          style={styles.letters}
        >
          {openIn(word).map((letter) => (
            <Tile
              key={letter.id}
              role="radio"
              face={letterFace(letter, 30)}
              isSelected={letter === inHand}
              verdict={verdictOn([letter])}
              readOnly={readOnly}
              onPress={() => setPickedId(letter.id)}
            />
          ))}
        </Directed>
      ))}
      {inHand && <HarakaPalette letter={inHand} onPlace={(haraka) => place(inHand, haraka)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  player: { gap: SPACE.md },
  letters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: 12,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.sunken,
  },
}));
