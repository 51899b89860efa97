import type { ReviewItem } from '@icc/api';
import { Button, Stack } from '@mantine/core';
import { Repeat } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, notifyError, WithAside } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';
import { KeyCap, useKeys } from '../keys';
import styles from './marker.module.css';
import { REPLY, ReplyPanel, steppedGrade } from './reply-panel';
import { SavedCorrections } from './saved-corrections';
import { useMarking } from './use-marking';
import { useVoice } from './use-voice';
import { WorkSheet } from './work-sheet';

const takeFocus = (section: HTMLElement | null) => section?.focus({ preventScroll: true });

export interface MarkerProps {
  item: ReviewItem;
  /** A mark that the teacher has come to change. Any other needs their say-so first. */
  knownFeedbackId?: string;
  playsAtOnce?: boolean;
  extraAction?: ReactNode;
  onSent: () => void;
}

/** Every tool for marking one take. Key it by attempt and take. */
export function Marker({ item, knownFeedbackId, playsAtOnce, extraAction, onSent }: MarkerProps) {
  const { t } = useTranslation('review');
  const desk = useDesk();
  const inHand = useMarking(item);
  const voice = useVoice();
  const [knownId, setKnownId] = useState(knownFeedbackId);
  const textRef = useRef<HTMLTextAreaElement>(null);
  const isSending = useRef(false);

  const { feedback } = item.attempt;
  const { points } = item.exercise;
  const { change, changePin, openPinId, shownGrade } = inHand;
  const rival =
    feedback?.id === knownId || desk.ownFeedbackIds.has(feedback?.id ?? '') ? null : feedback;

  async function send(isHandedBack: boolean) {
    if (rival || isSending.current) return;
    isSending.current = true;
    try {
      if (await voice.finish()) {
        await desk.grade(item, inHand.finished(isHandedBack));
        return onSent();
      }
    } catch (error) {
      notifyError(error);
    }
    isSending.current = false;
  }

  useKeys({
    ArrowUp: () => change({ grade: steppedGrade(shownGrade, 1, points) }),
    ArrowDown: () => change({ grade: steppedGrade(shownGrade, -1, points) }),
    KeyT: () => textRef.current?.focus(),
    KeyR: () =>
      voice.toggle(openPinId ?? REPLY, (note) =>
        openPinId ? changePin(openPinId, { voice: note }) : change({ voice: note }),
      ),
    Escape: () => inHand.openPin(undefined),
    KeyH: () => send(true),
    Enter: () => send(false),
  });

  const aside = (
    <Stack gap="md">
      <ReplyPanel item={item} inHand={inHand} voice={voice} textRef={textRef} />
      <SavedCorrections onAttach={inHand.attach} />
    </Stack>
  );

  return (
    <section
      ref={takeFocus}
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
      <div className={styles.actions}>
        {extraAction && <div className={styles.extra}>{extraAction}</div>}
        <Button
          variant="default"
          disabled={rival !== null}
          leftSection={<Repeat size={16} />}
          rightSection={<KeyCap>H</KeyCap>}
          onClick={() => void send(true)}
        >
          {t('handBack')}
        </Button>
        <Button
          disabled={rival !== null}
          rightSection={<KeyCap>{t('keys.enter')}</KeyCap>}
          onClick={() => void send(false)}
        >
          {t('send', { grade: shownGrade, points })}
        </Button>
      </div>
    </section>
  );
}
