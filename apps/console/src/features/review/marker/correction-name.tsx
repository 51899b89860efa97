import type { Correction, Pin } from '@icc/domain';
import { Box, Group, Text } from '@mantine/core';
import { Mic } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ArabicText } from '../../../ui';

export function CorrectionName({ correction }: { correction: Correction & Partial<Pin> }) {
  const { t } = useTranslation(['review', 'editors']);
  const { word, category, rule, text, voice } = correction;

  return (
    <Group component="span" gap="sm" wrap="nowrap" miw={0}>
      {word && (
        <ArabicText variant={word.sura ? 'quran' : 'arabic'} fz={24} lh={1.9} flex="none">
          {word.text}
        </ArabicText>
      )}
      <Box component="span" miw={0}>
        <Text span display="block" size="sm" fw={500}>
          {rule ? t(`editors:rules.${rule}`) : t(`category.${category}`)}
        </Text>
        <Text span display="block" size="sm" c="dimmed">
          <bdi>{text}</bdi>
        </Text>
      </Box>
      {voice && (
        <Mic role="img" aria-label={t('hasVoice')} size={16} color="var(--icc-primary-text)" />
      )}
    </Group>
  );
}
