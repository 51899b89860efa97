import type { ReviewItem } from '@icc/api';
import { recordingsIn } from '@icc/domain';
import { Paper } from '@mantine/core';
import { Answer } from './answer';
import { EarlierTakes } from './earlier-takes';
import { createListening } from './listening';
import styles from './marker.module.css';
import { Pins } from './pins';
import { useKeyedState } from './use-keyed-state';
import type { MarkingInHand } from './use-marking';
import type { Voice } from './use-voice';
import { WhoseWork } from './whose-work';

interface WorkSheetProps {
  item: ReviewItem;
  inHand: MarkingInHand;
  voice: Voice;
  playsAtOnce?: boolean;
}

/** The student's side of the marker. */
export function WorkSheet({ item, inHand, voice, playsAtOnce = false }: WorkSheetProps) {
  const [listening] = useKeyedState(inHand.takeKey, () =>
    createListening(recordingsIn(item.attempt.answer), playsAtOnce),
  );

  return (
    <Paper withBorder radius="lg" className={styles.sheet}>
      <WhoseWork item={item} />
      <Answer item={item} inHand={inHand} listening={listening} />
      <Pins inHand={inHand} voice={voice} onHear={listening.playMoment} />
      <EarlierTakes item={item} />
    </Paper>
  );
}
