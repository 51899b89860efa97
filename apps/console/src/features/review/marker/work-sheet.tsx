import type { ReviewItem } from '@icc/api';
import { recordingsIn } from '@icc/domain';
import { Paper } from '@mantine/core';
import { useKeys } from '../keys';
import { Answer } from './answer';
import { EarlierTakes } from './earlier-takes';
import styles from './marker.module.css';
import { Pins } from './pins';
import { useListening } from './use-listening';
import type { MarkingInHand } from './use-marking';
import type { Voice } from './use-voice';
import { WhoseWork } from './whose-work';

const SEEK_MS = 3_000;

interface WorkSheetProps {
  item: ReviewItem;
  inHand: MarkingInHand;
  voice: Voice;
  playsAtOnce?: boolean;
}

/** The student's side of the marker. Playback lives here, so that it doesn't redraw the tools. */
export function WorkSheet({ item, inHand, voice, playsAtOnce = false }: WorkSheetProps) {
  const listening = useListening(recordingsIn(item.attempt.answer), playsAtOnce);

  useKeys({
    Space: listening.toggle,
    ArrowLeft: () => listening.skip(-SEEK_MS),
    ArrowRight: () => listening.skip(SEEK_MS),
    KeyS: listening.nextSpeed,
    KeyL: listening.toggleLoop,
  });

  return (
    <Paper withBorder radius="lg" className={styles.sheet}>
      <WhoseWork item={item} />
      <Answer item={item} inHand={inHand} listening={listening} />
      <Pins inHand={inHand} voice={voice} onHear={listening.playMoment} />
      <EarlierTakes item={item} />
    </Paper>
  );
}
