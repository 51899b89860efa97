import { isSameWord, recitedLines } from '@icc/domain';
import type { AudioRef, Pin, PublishedExercise, RecitedWord } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { Fragment, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, Text } from '../../../ui';
import { PinRow, type PinPlayer } from './pin-row';

interface PinsProps {
  exercise: PublishedExercise;
  pins: Pin[];
  recordings: AudioRef[];
}

/** The ayat in which words are pinned, then what the teacher says of each. */
export function Pins({ exercise, pins, recordings }: PinsProps) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const players = useRef(new Map<string, PinPlayer | null>());
  const [chosenId, setChosenId] = useState<string>();
  const pinOn = (word: RecitedWord) => pins.find((pin) => isSameWord(word, pin.word));
  const lines = useMemo(() => recitedLines(exercise), [exercise]).filter((words) =>
    words.some(pinOn),
  );

  function choose({ id }: Pin) {
    setChosenId(id);
    players.current.get(id)?.play();
  }

  return (
    <View>
      {lines.map((words, line) => (
        <Text
          key={line}
          variant={exercise.isQuran || words[0]?.sura ? 'quran' : 'arabic'}
          direction="auto"
          align="center"
        >
          {words.map((word) => {
            const pin = pinOn(word);
            if (!pin) return `${word.text} `;
            return (
              <Fragment key={word.position}>
                <Text role="link" tone="wrong" onPress={() => choose(pin)} style={styles.pinned}>
                  {word.text}
                </Text>{' '}
              </Fragment>
            );
          })}
        </Text>
      ))}
      {lines.length > 0 && (
        <Text variant="caption" tone="muted" align="center" style={styles.hint}>
          {t('tapAWord')}
        </Text>
      )}
      {pins.map((pin) => (
        <PinRow
          key={pin.id}
          ref={(player) => void players.current.set(pin.id, player)}
          pin={pin}
          recordings={recordings}
          isChosen={pin.id === chosenId}
          onChoose={() => choose(pin)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  pinned: { backgroundColor: colours.wrong.tint, borderRadius: 8 },
  hint: { paddingBottom: SPACE.sm },
}));
