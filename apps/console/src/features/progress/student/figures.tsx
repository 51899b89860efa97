import type { Totals } from '@icc/domain';
import { Paper, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../platform';
import { figuresOf } from '../figures';

export function Figures({ totals }: { totals: Totals }) {
  const { t } = useTranslation('progress', { keyPrefix: 'figures' });
  const figures = figuresOf(totals, useFormats().percent, (done, total) =>
    t('share', { done, total }),
  );

  return (
    <Paper withBorder radius="lg" p="min(var(--icc-gutter), 1.5rem)">
      <SimpleGrid component="dl" m={0} cols={{ base: 2, sm: 4 }} spacing="min(5vw, 2.5rem)">
        {figures.map(({ name, text, percent }) => (
          <Stack key={name} gap={0} justify="space-between">
            <Text component="dt" size="sm" c="dimmed">
              {t(name)}
            </Text>
            <Text component="dd" fz={26} fw={700}>
              {text}
              <Progress aria-hidden color="secondary" size="sm" mt={6} value={percent} />
            </Text>
          </Stack>
        ))}
      </SimpleGrid>
    </Paper>
  );
}
