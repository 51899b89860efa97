import type { ReviewItem } from '@icc/api';
import { kinds, recordingsIn } from '@icc/domain';
import type { AnswerOf, Kind, PublishedExercise, Reader } from '@icc/domain';
import { Divider, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../platform';
import { AudioPlayer, PlayButton } from '../../../ui/media';
import { CorrectionName } from './correction-name';
import { FeedbackBadge } from './whose-work';

const inWords = <K extends Kind>(
  { kind, question }: PublishedExercise<K>,
  answer: AnswerOf<K>,
  reader: Reader,
) => kinds[kind].summarise(question, answer, reader);

export function EarlierTakes({
  item: { exercise, attempt, courseLanguage },
}: {
  item: ReviewItem;
}) {
  const { t } = useTranslation('review');
  const reader = useReader(courseLanguage);

  return attempt.earlier?.map(({ id, take, answer, feedback }) => {
    const recordings = recordingsIn(answer);
    const title = t('take', { number: take });
    return (
      <Stack key={id} role="group" aria-label={title} gap="xs">
        <Divider />
        <Group gap="xs">
          <Text fw={700}>{title}</Text>
          {feedback && <FeedbackBadge feedback={feedback} points={exercise.points} />}
        </Group>
        {recordings.map((audio) => (
          <AudioPlayer key={audio.mediaId} audio={audio} />
        ))}
        {answer && recordings.length === 0 && (
          <Text dir="auto">{inWords(exercise, answer, reader)}</Text>
        )}
        {feedback && (feedback.voice ?? feedback.text) && (
          <Group gap="sm" wrap="nowrap">
            {feedback.voice && <PlayButton audio={feedback.voice} label={t('hasVoice')} />}
            <Text size="sm" c="dimmed">
              <bdi>{feedback.text || t('hasVoice')}</bdi>
            </Text>
          </Group>
        )}
        {feedback?.pins.map((pin) => (
          <CorrectionName key={pin.id} correction={pin} />
        ))}
      </Stack>
    );
  });
}
