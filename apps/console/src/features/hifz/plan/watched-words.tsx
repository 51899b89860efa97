import type { Outputs } from '@icc/api';
import { Box, Fieldset, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ArabicText } from '../../../ui';
import { useWording } from '../use-wording';

export function WatchedWords({ words }: Pick<Outputs['hifz']['hifzRecord'], 'words'>) {
  const { t } = useTranslation('hifz');
  const { cited } = useWording();
  return (
    <Fieldset legend={t('watched')}>
      <Group gap="0.25rem 1.5rem">
        {words.map(({ key, word, aya }) => (
          <Box key={key} ta="center">
            <ArabicText variant="quran" fz={24} lh={1.9}>
              {word}
            </ArabicText>
            <Text size="xs" c="dimmed">
              {cited([aya])}
            </Text>
          </Box>
        ))}
      </Group>
    </Fieldset>
  );
}
