import type { MarkedItem } from '@icc/api';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerView } from '../../../players';
import { Button, Text } from '../../../ui';
import { FeedbackCard } from './feedback-card';

export function EarlierTakes({ exercise, attempt: { id, earlier } }: MarkedItem) {
  const { t } = useTranslation('review');
  // By id, as a list reuses this component for other answers.
  const [openId, setOpenId] = useState<string>();
  const isOpen = openId === id;
  if (!earlier) return null;

  return (
    <>
      <Button
        variant="plain"
        label={t('earlierTakes')}
        aria-expanded={isOpen}
        endIcon={isOpen ? ChevronUp : ChevronDown}
        onPress={() => setOpenId(isOpen ? undefined : id)}
      />
      {isOpen &&
        earlier.map(({ id: takeId, take, answer, feedback }) => (
          <Fragment key={takeId}>
            <Text role="heading" variant="label" tone="muted">
              {t('take', { number: take })}
            </Text>
            {feedback && <FeedbackCard exercise={exercise} answer={answer} feedback={feedback} />}
            <AnswerView exercise={exercise} answer={answer} />
          </Fragment>
        ))}
    </>
  );
}
