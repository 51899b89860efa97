import { DRAFT_KINDS } from '@icc/api';
import { NavLink, Stack, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../kinds';

export function Examples({ onPick }: { onPick: (words: string) => void }) {
  const { t } = useTranslation('assistant');
  return (
    <Stack gap={4}>
      <Title order={3} size="h4">
        {t('examples.title')}
      </Title>
      {DRAFT_KINDS.map((kind) => {
        const Icon = KIND_ICONS[kind];
        return (
          <NavLink
            key={kind}
            component="button"
            bdrs="md"
            label={t(`examples.${kind}`)}
            leftSection={<Icon size={18} color="var(--icc-primary-text)" />}
            onClick={() => onPick(t(`examples.${kind}`))}
          />
        );
      })}
    </Stack>
  );
}
