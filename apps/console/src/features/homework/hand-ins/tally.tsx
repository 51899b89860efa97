import type { TaughtHomework } from '@icc/api';
import { Button, Group, Paper, Progress, Stack, Text } from '@mantine/core';
import { BellRing } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient, useFormats } from '../../../platform';
import { notify, useWrite } from '../../../ui';
import { useSummary } from '../use-summary';

export function Tally({
  homework,
  remindedAt,
}: {
  homework: TaughtHomework;
  remindedAt: string | null;
}) {
  const { t } = useTranslation('homework', { keyPrefix: 'remind' });
  const { api } = useClient();
  const formats = useFormats();
  const { tally, percent } = useSummary(homework);
  const remind = useWrite(async () => {
    const { reminded } = await api.homework.remind({ homeworkId: homework.id });
    notify(reminded > 0 ? t('sent', { count: reminded }) : t('tooSoon'));
  });

  return (
    <Paper component={Group} withBorder radius="lg" p="min(var(--icc-gutter), 1.5rem)" gap="lg">
      <Stack gap="xs" flex="1 1 16rem">
        <Text fw={700} size="lg">
          {tally}
        </Text>
        <Progress aria-hidden color="secondary" value={percent} />
        {remindedAt && (
          <Text size="sm" c="dimmed">
            {t('last', { time: formats.dateTime(remindedAt) })}
          </Text>
        )}
      </Stack>
      {homework.handedInCount < homework.studentCount && (
        <Button
          leftSection={<BellRing size={18} />}
          loading={remind.isPending}
          onClick={() => remind.mutate()}
        >
          {t('action')}
        </Button>
      )}
    </Paper>
  );
}
