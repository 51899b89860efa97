import type { PreviewScene, ReviewItem } from '@icc/api';
import { acceptableParts } from '@icc/domain';
import { Box, Button, Group, Text } from '@mantine/core';
import { CheckCheck } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { confirmAction, StudentPreview, useWrite } from '../../../ui';

/** Drawn by the student app. Each typed part that it marked wrong can be accepted. */
export function AutomaticAnswer({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('review');
  const { api } = useClient();
  const { exercise, attempt, courseLanguage } = item;
  const accept = useWrite((partId: string) =>
    api.review.acceptAnswer({ attemptId: attempt.id, take: attempt.take, partId }),
  );
  const scene = useMemo((): PreviewScene => {
    const bare = { ...attempt, feedback: null, earlier: null };
    return { type: 'answers', items: [{ exercise, attempt: bare }] };
  }, [exercise, attempt]);

  return (
    <>
      <Box h="min(26rem, 55dvh)" mx="-1rem">
        <StudentPreview frame="plain" scene={scene} courseLanguage={courseLanguage} />
      </Box>
      {acceptableParts(exercise, attempt).map(({ partId, text }) => (
        <Group key={partId} justify="space-between">
          <Text fz={22} miw={0}>
            <bdi>{text}</bdi>
          </Text>
          <Button
            variant="default"
            leftSection={<CheckCheck size={16} />}
            loading={accept.isPending && accept.variables === partId}
            onClick={() =>
              confirmAction({
                title: t('accept.title', { text }),
                message: t('accept.help'),
                action: t('accept.action'),
                onConfirm: () => accept.mutate(partId),
              })
            }
          >
            {t('accept.action')}
          </Button>
        </Group>
      ))}
    </>
  );
}
