import type { Misquote } from '@icc/api';
import { directionOf } from '@icc/domain';
import { Button, Group, Paper, Text } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { useClient } from '../../../platform';
import { ArabicText, useWrite } from '../../../ui';
import type { OpenDraft } from './use-open-draft';

export function MisquoteNotice({ draft, misquote }: { draft: OpenDraft; misquote: Misquote }) {
  const { written, verified, citation } = misquote;
  const { t } = useTranslation('assistant', { keyPrefix: 'misquote' });
  const { api } = useClient();
  const sura = citation.suraName[directionOf(useLanguage()) === 'rtl' ? 'arabic' : 'latin'];
  const correct = useWrite(async () =>
    api.assistant.correctQuote({ ...(await draft.onScreen()), written }),
  );

  return (
    <Paper role="alert" px="md" py="sm" bg="var(--icc-awaiting-tint)">
      <Group gap="sm" wrap="nowrap" mb="xs">
        <CircleAlert size={20} color="var(--icc-awaiting-text)" />
        <Text fw={700} flex={1}>
          {t('title', { sura, aya: citation.from })}
        </Text>
      </Group>
      <Text size="sm">{t('written')}</Text>
      <ArabicText>{written}</ArabicText>
      <Text size="sm">{t('verified')}</Text>
      <ArabicText variant="quran">{verified}</ArabicText>
      <Button
        variant="default"
        mt="xs"
        loading={correct.isPending}
        onClick={() => correct.mutate()}
      >
        {t('use')}
      </Button>
    </Paper>
  );
}
