import { bindSigns, wordKey, type Aya, type RecitedWord } from '@icc/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, Tappable, Text } from '../../../ui';
import { AyaText } from '../../../ui/quran/passage-view';

interface VeiledAyaProps {
  aya: Aya;
  words: RecitedWord[];
  shown: number;
  watched: number[];
  onReveal: () => void;
}

/** A hidden word keeps its place and its width, so the page holds its shape in the memory. */
export function VeiledAya({ aya, words, shown, watched, onReveal }: VeiledAyaProps) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const text = (
    <AyaText aya={aya}>
      {words.map((word, position) => (
        <Fragment key={position}>
          {position > 0 && ' '}
          <Text
            style={[
              position >= shown && styles.hidden,
              watched.includes(wordKey(word)) && styles.watched,
            ]}
          >
            {bindSigns(word.text)}
          </Text>
        </Fragment>
      ))}
    </AyaText>
  );
  if (shown >= words.length) return text;

  const spoken = words.slice(0, shown).map((word) => word.text);
  return (
    <Tappable
      label={[...spoken, t('practice.reveal', { number: aya.number })].join(' ')}
      onPress={onReveal}
    >
      {text}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  hidden: { color: `${colours.sunken}00`, backgroundColor: colours.sunken, borderRadius: 8 },
  watched: { backgroundColor: colours.wrong.tint, borderRadius: 8 },
}));
