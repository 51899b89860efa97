import { arePinnedIn, citationOf, isSameWord, linesOf } from '@icc/domain';
import type { Pin, Portion, Rating, RecitedWord } from '@icc/domain';
import { Divider, Group, Paper, Text } from '@mantine/core';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, notifyError } from '../../../ui';
import styles from '../../review/marker/marker.module.css';
import { Pins } from '../../review/marker/pins';
import { TappableLines } from '../../review/marker/recited-words';
import { UNMARKED, useDraft } from '../../review/marker/use-draft';
import { useVoice } from '../../review/marker/use-voice';
import { PortionBadge } from '../portion-badge';
import { usePortionText } from '../use-text';
import { useWording } from '../use-wording';
import { RatingBar } from './rating-bar';

interface PortionSheetProps {
  draftKey: string;
  portion: Portion;
  onRate: (rating: Rating, pins: Pin[]) => Promise<void>;
  /** Above the text. */
  children: ReactNode;
}

export function PortionSheet({ draftKey, portion, onRate, children }: PortionSheetProps) {
  const { t } = useTranslation('hifz');
  const { amount, cited } = useWording();
  const text = usePortionText(portion);
  const inHand = useDraft(draftKey, UNMARKED);
  const voice = useVoice();
  const isRating = useRef(false);
  const { pins } = inHand.marking;
  const passages = useMemo(
    () =>
      text.data?.map((passage) => ({ range: citationOf(passage), lines: linesOf([passage]) })) ??
      [],
    [text.data],
  );

  /** A second tap takes a slip back, unless something has been said about it. */
  function tap(word: RecitedWord) {
    const pin = pins.find((each) => isSameWord(word, each.word));
    if (!pin) inHand.addPin({ word, category: 'memory' });
    else if (pin.text || pin.voice) inHand.openPin(pin.id);
    else inHand.removePin(pin.id);
  }

  async function rate(rating: Rating) {
    if (isRating.current) return;
    isRating.current = true;
    // The portion may have been adjusted since a word was tapped.
    const lines = passages.flatMap((passage) => passage.lines);
    const slips = () => inHand.latest().pins.filter((pin) => arePinnedIn(lines, [pin]));
    if (await voice.finish()) await onRate(rating, slips()).catch(notifyError);
    isRating.current = false;
  }

  const words = passages.map(({ range, lines }) => (
    <div key={cited([range])}>
      <Divider label={cited([range])} color="var(--icc-secondary-border)" />
      <TappableLines
        isQuran
        label={cited([range])}
        {...{ lines, pins }}
        watched={portion.watched}
        onPin={tap}
      />
    </div>
  ));

  return (
    <section className={styles.marker}>
      <Paper withBorder radius="lg" className={styles.sheet}>
        {children}
        <Group gap="xs">
          <PortionBadge portion={portion} />
          <Text size="sm" c="dimmed">
            {amount(portion.lines)} · {t('hear.help')}{' '}
            {portion.watched.length > 0 && t('hear.watchedHelp')}
          </Text>
        </Group>
        <Loaded query={text}>{() => words}</Loaded>
        {pins.length > 0 && <Pins inHand={inHand} voice={voice} />}
      </Paper>
      {text.data && <RatingBar kind={portion.kind} onRate={(rating) => void rate(rating)} />}
    </section>
  );
}
