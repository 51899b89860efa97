import type { Marking, WorkSource } from '@icc/api';
import { LIMITS, textDirection } from '@icc/domain';
import { Textarea } from '@mantine/core';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../ui';
import { CountsAs } from '../../hifz/counts-as';
import { KeyLegend, useKeys } from '../keys';
import { GradePicker } from './grade-picker';
import type { VoiceStatus } from './use-voice';
import { VoiceNote } from './voice-note';

/** The browser sizes it. Mantine's autosize would lay out the page again for each answer. */
const GROWING = { input: { fieldSizing: 'content', minHeight: '3lh', maxHeight: '9lh' } } as const;

interface ReplyPanelProps extends VoiceStatus {
  marking: Marking;
  grade: number;
  points: number;
  autoScore: number | null;
  sourceType: WorkSource['type'];
  hasRecordKey: boolean;
  onChange: (changed: Partial<Marking>) => void;
  onRecord: () => void;
}

export const ReplyPanel = memo(function ReplyPanel(props: ReplyPanelProps) {
  const { marking, grade, points, autoScore, recording, problem, onChange } = props;
  const { t } = useTranslation('review');
  const textRef = useRef<HTMLTextAreaElement>(null);
  const automatic = autoScore === null ? undefined : t('automatic', { grade: autoScore, points });
  useKeys({ KeyT: () => textRef.current?.focus() });

  return (
    <Panel title={t('markAndReply')} help={automatic}>
      {points > 0 && (
        <GradePicker
          grade={grade}
          points={points}
          onChange={(chosen) => onChange({ grade: chosen })}
        />
      )}
      <CountsAs sourceType={props.sourceType} grade={grade} />
      <Textarea
        ref={textRef}
        // Escape leaves the field, and not a dialog around it.
        data-mantine-stop-propagation
        styles={GROWING}
        label={t('reply')}
        dir={textDirection(marking.text) ?? undefined}
        maxLength={LIMITS.feedbackText}
        value={marking.text}
        onChange={({ currentTarget }) => onChange({ text: currentTarget.value })}
      />
      <VoiceNote
        {...{ recording, problem }}
        label={t('recordReply')}
        hasKey={props.hasRecordKey}
        value={marking.voice}
        onToggle={props.onRecord}
        onRemove={() => onChange({ voice: null })}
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
});
