import { Button, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats } from '../../../platform';
import { HIFZ_FIGURES, JuzStrip } from '../juz-strip';
import type { TermProps } from '../table';
import { Section } from './section';

export function Memorisation({ record: { class: taught }, student: { hifz, status } }: TermProps) {
  const { t } = useTranslation(['hifz', 'progress']);
  const formats = useFormats();
  if (!taught.hasHifz || status !== 'active') return null;

  return (
    <Section title={t('title')} emptiness={!hifz && t('progress:hifz.none')}>
      <Paper withBorder radius="lg" p="min(var(--icc-gutter), 1.25rem)">
        <SimpleGrid component="dl" m={0} cols={3}>
          {HIFZ_FIGURES.map((name) => (
            <Stack key={name} gap={0} justify="space-between">
              <Text component="dt" size="sm" c="dimmed">
                {t(`progress:hifz.${name}`)}
              </Text>
              <Text component="dd" fz={22} fw={700}>
                {hifz?.[name]}
              </Text>
            </Stack>
          ))}
        </SimpleGrid>
        <JuzStrip
          percents={hifz?.juz ?? []}
          describe={(number, percent) => `${t('juz', { number })}, ${formats.percent(percent)}`}
        />
        {!taught.isArchived && (
          <Button component={Link} to={`/classes/${taught.id}/hifz`} variant="default" mt="md">
            {t('progress:hifz.open')}
          </Button>
        )}
      </Paper>
    </Section>
  );
}
