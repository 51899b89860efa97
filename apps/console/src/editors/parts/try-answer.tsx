import { isFilled, LIMITS, matchesText, type FieldsKey } from '@icc/domain';
import { Group, Text } from '@mantine/core';
import { CircleCheck, CircleX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentInput } from './inputs';

/** Marks what the teacher types just as a student's answer will be marked. */
export function TryAnswer({ answerKey: { fields, rules } }: { answerKey: FieldsKey }) {
  const { t } = useTranslation('editors');
  const [typed, setTyped] = useState('');
  const isRight = (right: string) => isFilled(typed) && matchesText(right, typed, rules);
  const answer = fields.find(({ accepted }) => accepted.some(isRight))?.accepted[0];
  const Icon = answer ? CircleCheck : CircleX;

  return (
    <div>
      <ContentInput
        label={t('marking.try')}
        placeholder={t('marking.tryHelp')}
        maxLength={LIMITS.shortAnswer}
        data-scratch
        value={typed}
        onChange={setTyped}
      />
      <div role="status">
        {isFilled(typed) && (
          <Group gap={6} mt="xs" wrap="nowrap" c={`var(--icc-${answer ? 'right' : 'wrong'}-text)`}>
            <Icon size={18} />
            <Text size="sm">{answer ? t('marking.right', { answer }) : t('marking.wrong')}</Text>
          </Group>
        )}
      </div>
    </div>
  );
}
