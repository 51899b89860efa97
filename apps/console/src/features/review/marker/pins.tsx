import { LIMITS } from '@icc/domain';
import { ActionIcon, Button, Group, UnstyledButton } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { Play, Plus, X } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { clockText } from '../../../ui/media/clock';
import { CorrectionName } from './correction-name';
import styles from './marker.module.css';
import { PinEditor } from './pin-editor';
import type { DraftInHand } from './use-draft';
import type { Voice } from './use-voice';

const AddPin = memo(function AddPin(props: { disabled: boolean; onClick: () => void }) {
  const { t } = useTranslation('review');
  return (
    <Button variant="subtle" px="xs" me="auto" leftSection={<Plus size={16} />} {...props}>
      {t('addPin')}
    </Button>
  );
});

interface PinsProps {
  inHand: DraftInHand & { addGeneralPin?: () => void };
  voice: Voice;
  onHear?: (atMs: number) => void;
}

export function Pins({ inHand, voice, onHear }: PinsProps) {
  const { t } = useTranslation('review');
  const { marking, openPinId, openPin, changePin } = inHand;
  const addGeneralPin = useCallbackRef(inHand.addGeneralPin);

  function remove(id: string) {
    if (voice.target === id) voice.recorder.discard();
    if (openPinId === id) openPin(undefined);
    inHand.removePin(id);
  }

  return (
    <div role="group" aria-label={t('corrections')} className={styles.pins}>
      {marking.pins.map((pin) => {
        const { id, atMs } = pin;
        const isOpen = id === openPinId || voice.statusOf(id).recording !== null;
        return (
          <div key={id} className={styles.pin} data-open={isOpen || undefined}>
            <Group gap="0 0.25rem" justify="end">
              <UnstyledButton
                flex="1 1 13rem"
                miw={0}
                mih={44}
                ta="start"
                aria-expanded={isOpen}
                onClick={() => openPin(isOpen ? undefined : id)}
              >
                <CorrectionName correction={pin} />
              </UnstyledButton>
              {atMs !== null && (
                <Button
                  variant="subtle"
                  color="gray"
                  px="xs"
                  aria-label={t('hearMoment', { time: clockText(atMs) })}
                  leftSection={<Play size={12} fill="currentColor" />}
                  onClick={() => onHear?.(atMs)}
                >
                  {clockText(atMs)}
                </Button>
              )}
              <ActionIcon aria-label={t('removePin')} onClick={() => remove(id)}>
                <X size={18} />
              </ActionIcon>
            </Group>
            {isOpen && (
              <PinEditor
                pin={pin}
                voice={voice}
                onChange={(changed) => changePin(id, changed)}
                onDone={() => openPin(undefined)}
              />
            )}
          </div>
        );
      })}
      {inHand.addGeneralPin && (
        <AddPin disabled={marking.pins.length >= LIMITS.pins} onClick={addGeneralPin} />
      )}
    </div>
  );
}
