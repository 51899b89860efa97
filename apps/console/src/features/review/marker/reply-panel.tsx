import type { ReviewItem } from '@icc/api';
import { LIMITS, textDirection } from '@icc/domain';
import { ActionIcon, Group, Slider, Text, Textarea } from '@mantine/core';
import { Minus, Plus } from 'lucide-react';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../ui';
import { CountsAs } from '../../hifz/counts-as';
import { KeyLegend } from '../keys';
import type { MarkingInHand } from './use-marking';
import type { Voice } from './use-voice';
import { VoiceNote } from './voice-note';

export const REPLY = 'reply';

/** The browser sizes it. Mantine's autosize would lay out the page again for each answer. */
const GROWING = { input: { fieldSizing: 'content', minHeight: '3lh', maxHeight: '9lh' } } as const;

function stepFor(points: number) {
  if (points > 5) return 1;
  return points > 1 ? 0.5 : 0.25;
}

/** The next whole step up or down, which an automatic mark may lie between. */
export function steppedGrade(grade: number, direction: 1 | -1, points: number) {
  const step = stepFor(points);
  const steps = direction > 0 ? Math.floor(grade / step) + 1 : Math.ceil(grade / step) - 1;
  return Math.min(Math.max(steps * step, 0), points);
}

interface ReplyPanelProps {
  item: ReviewItem;
  inHand: MarkingInHand;
  voice: Voice;
  textRef: Ref<HTMLTextAreaElement>;
}

export function ReplyPanel({ item, inHand, voice, textRef }: ReplyPanelProps) {
  const { t } = useTranslation('review');
  const { marking, change, shownGrade: grade, openPinId } = inHand;
  const { points } = item.exercise;
  const automatic =
    item.autoScore === null ? undefined : t('automatic', { grade: item.autoScore, points });

  const stepper = (direction: 1 | -1) => (
    <ActionIcon
      variant="default"
      size={44}
      radius="xl"
      aria-label={t(direction > 0 ? 'raise' : 'lower')}
      onClick={() => change({ grade: steppedGrade(grade, direction, points) })}
    >
      {direction > 0 ? <Plus size={18} /> : <Minus size={18} />}
    </ActionIcon>
  );

  return (
    <Panel title={t('markAndReply')} help={automatic}>
      {points > 0 && (
        <>
          <Group justify="space-between" wrap="nowrap">
            {stepper(-1)}
            <Text role="status" fz={28} fw={700} ff="heading">
              {t('outOf', { grade, points })}
            </Text>
            {stepper(1)}
          </Group>
          <Slider
            label={null}
            thumbLabel={t('mark')}
            max={points}
            step={stepFor(points)}
            value={grade}
            onChange={(chosen) => change({ grade: chosen })}
          />
        </>
      )}
      <CountsAs source={item.source} grade={grade} />
      <Textarea
        ref={textRef}
        // Escape leaves the field, and not a dialog around it.
        data-mantine-stop-propagation
        styles={GROWING}
        label={t('reply')}
        dir={textDirection(marking.text) ?? undefined}
        maxLength={LIMITS.feedbackText}
        value={marking.text}
        onChange={({ currentTarget }) => change({ text: currentTarget.value })}
      />
      <VoiceNote
        name={REPLY}
        label={t('recordReply')}
        voice={voice}
        hasKey={!openPinId}
        value={marking.voice}
        onChange={(note) => change({ voice: note })}
      />
      <KeyLegend
        keys={[
          ['↑ ↓', t('mark')],
          ['T', t('keys.write')],
          [t('keys.escape'), t('keys.stopWriting')],
        ]}
      />
    </Panel>
  );
}
