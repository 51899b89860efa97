import type { ReviewItem } from '@icc/api';
import { Button } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, notifyError, WithAside } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';
import { useKeys } from '../keys';
import styles from './marker.module.css';
import { ReplyPanel } from './reply-panel';
import { SavedCorrections } from './saved-corrections';
import { SendBar } from './send-bar';
import { useKeyedState } from './use-keyed-state';
import { useMarking } from './use-marking';
import { useVoice } from './use-voice';
import { WorkSheet } from './work-sheet';

export interface MarkerProps {
  item: ReviewItem;
  /** A mark that the teacher has come to change. Any other needs their say-so first. */
  knownFeedbackId?: string;
  playsAtOnce?: boolean;
  extraAction?: ReactNode;
  /** Called as the mark is given. If it rejects, the take stays in hand. */
  onGiven: (stored: Promise<void>) => Promise<void>;
}

/**
 * Every tool for marking a take. Building the tools takes several frames, so they stay from one take
 * to the next, and those that would look the same aren't drawn again.
 */
export function Marker({ item, knownFeedbackId, playsAtOnce, extraAction, onGiven }: MarkerProps) {
  const { t } = useTranslation('review');
  const desk = useDesk();
  const inHand = useMarking(item);
  const { takeKey, marking, change, changePin, openPinId, shownGrade: grade } = inHand;
  const voice = useVoice();
  const [knownId, setKnownId] = useKeyedState(takeKey, () => knownFeedbackId);
  const section = useRef<HTMLElement>(null);
  const isSending = useRef(false);

  const { feedback } = item.attempt;
  const { points } = item.exercise;
  const rival =
    feedback?.id === knownId || desk.ownFeedbackIds.has(feedback?.id ?? '') ? null : feedback;

  const beginTake = useEffectEvent(() => {
    // A note that is still running ends here, and stays with the take that it was begun for.
    void voice.finish();
    isSending.current = false;
    section.current?.focus({ preventScroll: true });
  });
  useEffect(() => beginTake(), [takeKey]);

  async function send(isHandedBack: boolean) {
    if (isSending.current) return;
    isSending.current = true;
    try {
      if (await voice.finish()) {
        return await onGiven(desk.grade(item, inHand.finished(isHandedBack)));
      }
    } catch (error) {
      notifyError(error);
    }
    isSending.current = false;
  }

  const onSend = useCallbackRef((isHandedBack: boolean) => void send(isHandedBack));
  const onChange = useCallbackRef(change);
  const onAttach = useCallbackRef(inHand.attach);
  const onRecord = useCallbackRef(() => voice.toggle(takeKey, (note) => change({ voice: note })));
  const recordPin = (id: string) => voice.toggle(id, (note) => changePin(id, { voice: note }));

  useKeys({
    KeyR: () => (openPinId ? recordPin(openPinId) : onRecord()),
    Escape: () => inHand.openPin(undefined),
  });

  const aside = (
    <div className={styles.tools}>
      <ReplyPanel
        {...{ marking, grade, points, onChange, onRecord }}
        {...voice.statusOf(takeKey)}
        autoScore={item.autoScore}
        sourceType={item.source.type}
        hasRecordKey={!openPinId}
      />
      <SavedCorrections onAttach={onAttach} />
    </div>
  );

  return (
    <section
      ref={section}
      tabIndex={-1}
      data-marking
      aria-label={item.studentName}
      className={styles.marker}
    >
      {rival && (
        <Notice tone="awaiting" message={t('rival', { name: rival.teacherName ?? t('aTeacher') })}>
          <Button variant="default" onClick={() => setKnownId(rival.id)}>
            {t('changeTheirs')}
          </Button>
        </Notice>
      )}
      <WithAside aside={aside}>
        <WorkSheet item={item} inHand={inHand} voice={voice} playsAtOnce={playsAtOnce} />
      </WithAside>
      <SendBar {...{ grade, points, extraAction, onSend }} disabled={rival !== null} />
    </section>
  );
}
