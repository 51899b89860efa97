import type { Misquote } from '@icc/api';
import { directionOf } from '@icc/domain';
import { Box, Button, Group, Paper, Text } from '@mantine/core';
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
      <Group align="start" gap="xs" ms={32}>
        <Box flex="1 1 14rem">
          <Text size="sm">{t('written')}</Text>
          <ArabicText w="fit-content" lh="4rem">
            {written}
          </ArabicText>
        </Box>
        <Box flex="1 1 14rem">
          <Text size="sm">{t('verified')}</Text>
          <ArabicText variant="quran" w="fit-content">
            {verified}
          </ArabicText>
        </Box>
      </Group>
      <Button
        variant="default"
        ms={32}
        loading={correct.isPending}
        onClick={() => correct.mutate()}
      >
        {t('use')}
      </Button>
    </Paper>
  );
}
