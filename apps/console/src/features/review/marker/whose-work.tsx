import type { Feedback, ReviewItem } from '@icc/api';
import { localise } from '@icc/domain';
import { Badge, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats, useReader } from '../../../platform';
import { initialOf, Khatam } from '../../../ui';
import styles from './whose-work.module.css';

export function FeedbackBadge({ feedback, points }: { feedback: Feedback; points: number }) {
  const { t } = useTranslation('review');
  const { grade, isHandedBack, teacherName } = feedback;
  const mark = grade === null ? t('replied') : t('outOf', { grade, points });
  return (
    <Badge color={isHandedBack ? 'awaiting' : 'primary'}>
      {isHandedBack ? t('handedBack') : mark} · <bdi>{teacherName ?? t('aTeacher')}</bdi>
    </Badge>
  );
}

export function WhoseWork({ item }: { item: ReviewItem }) {
  const { t } = useTranslation(['review', 'progress']);
  const reader = useReader(item.courseLanguage);
  const { dateTime } = useFormats();
  const { source, attempt, exercise } = item;

  return (
    <div className={styles.whose}>
      <Khatam size={48}>{initialOf(item.studentName)}</Khatam>
      <div className={styles.about}>
        <div className={styles.name}>
          <Title order={2} aria-live="polite">
            <bdi>{item.studentName}</bdi>
          </Title>
          {attempt.take > 1 && <Badge color="gray">{t('take', { number: attempt.take })}</Badge>}
          {item.isSurplus && <Badge color="awaiting">{t('progress:work.surplus')}</Badge>}
          {item.afterClosing && <Badge color="awaiting">{t('progress:work.late')}</Badge>}
          {attempt.feedback && (
            <FeedbackBadge feedback={attempt.feedback} points={exercise.points} />
          )}
        </div>
        <Text size="sm" c="dimmed">
          <bdi>{item.className}</bdi> · {t(`source.${source.type}`)} ·{' '}
          <bdi>{localise(source.title, reader)}</bdi> ·{' '}
          <time dateTime={item.receivedAt} style={{ display: 'inline-block' }}>
            {dateTime(item.receivedAt)}
          </time>
        </Text>
      </div>
    </div>
  );
}
