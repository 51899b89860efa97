import type { PreviewScene, ReviewItem } from '@icc/api';
import { acceptableParts } from '@icc/domain';
import { Box, Group, Text } from '@mantine/core';
import { useMemo } from 'react';
import { StudentPreview } from '../../../ui';
import { AcceptButton } from '../accept-button';

/** Drawn by the student app. Each typed part that it marked wrong can be accepted. */
export function AutomaticAnswer({ item }: { item: ReviewItem }) {
  const { exercise, attempt, courseLanguage } = item;
  const scene = useMemo((): PreviewScene => {
    const bare = { ...attempt, feedback: null, earlier: null };
    return { type: 'answers', items: [{ exercise, attempt: bare }] };
  }, [exercise, attempt]);

  return (
    <>
      <Box h="min(32rem, 55dvh)" mx="-1rem">
        <StudentPreview frame="plain" scene={scene} courseLanguage={courseLanguage} />
      </Box>
      {acceptableParts(exercise, attempt).map(({ partId, text }) => (
        <Group key={partId} justify="space-between">
          <Text fz={22} miw={0}>
            <bdi>{text}</bdi>
          </Text>
          <AcceptButton attemptId={attempt.id} take={attempt.take} partId={partId} text={text} />
        </Group>
      ))}
    </>
  );
}
