import type { AnswerOf, PublishedExercise } from '@icc/domain';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAnswered } from '../../../players';
import { Badge, Button, ConfirmSheet, Header, Screen, Text } from '../../../ui';
import { ExerciseRow } from '../exercise-row';

interface OverviewProps {
  items: { exercise: PublishedExercise; answer: AnswerOf | null }[];
  countdown: ReactNode;
  onOpen: (index: number) => void;
  onBack: () => void;
  onSend: () => void;
}

export function Overview({ items, countdown, onOpen, onBack, onSend }: OverviewProps) {
  const { t } = useTranslation('work', { keyPrefix: 'overview' });
  const [isAsking, setAsking] = useState(false);
  const open = items.filter(({ exercise, answer }) => !isAnswered(exercise, answer));
  const summary = open.length === 0 ? t('allAnswered') : t('open', { count: open.length });

  return (
    <Screen
      ground="surface"
      header={<Header title={t('title')} onBack={onBack} end={countdown} />}
      footer={<Button label={t('send')} endIcon={SendHorizontal} onPress={() => setAsking(true)} />}
    >
      <Text tone="muted">{`${summary} ${t('tapToChange')}`}</Text>
      <View>
        {items.map((item, index) => (
          <ExerciseRow
            key={item.exercise.id}
            exercise={item.exercise}
            number={index + 1}
            isDone={!open.includes(item)}
            onPress={() => onOpen(index)}
          >
            {open.includes(item) ? (
              <Badge
                tone="awaiting"
                icon={CircleDashed}
                label={t(item.answer ? 'unfinished' : 'unanswered')}
              />
            ) : (
              <Text variant="caption" tone="muted">
                {t('answered')}
              </Text>
            )}
          </ExerciseRow>
        ))}
      </View>
      <ConfirmSheet
        isOpen={isAsking}
        title={t('confirm')}
        message={`${summary} ${t('final')}`}
        confirmLabel={t('sendNow')}
        cancelLabel={t('keepWorking')}
        onConfirm={onSend}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
