import { citationOf, toArabicDigits, type Passage } from '@icc/domain';
import { Anchor, Box, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ArabicText } from '../../ui';
import { AyaSearch } from './aya-search';
import { RangePicker } from './range-picker';
import { useCitation } from './use-citation';

interface PassageFieldProps {
  value: Passage | undefined;
  onChange: (passage: Passage) => void;
}

const numbered = ({ ayat }: Passage) =>
  ayat.map(({ number, text }) => `${text} \u06dd${toArabicDigits(String(number))}`).join(' ');

/** Picks ayat from the verified text, by their numbers or by a few of their words. */
export function PassageField({ value, onChange }: PassageFieldProps) {
  const { t } = useTranslation('editors');
  const cite = useCitation();
  return (
    <Stack gap="sm">
      <RangePicker range={value && citationOf(value)} onPick={onChange} />
      <AyaSearch onPick={onChange} />
      {value && (
        <Box
          role="region"
          aria-label={cite(value)}
          tabIndex={0}
          bd="4px double var(--icc-secondary-border)"
          bdrs="md"
          px="md"
          py="xs"
          mah="20rem"
          style={{ overflowY: 'auto' }}
        >
          <ArabicText variant="quran" ta="center">
            {numbered(value)}
          </ArabicText>
        </Box>
      )}
      <Text size="xs" c="dimmed">
        {t('quran.credit')}{' '}
        <Anchor
          href="https://tanzil.net"
          target="_blank"
          rel="noreferrer"
          underline="always"
          inherit
        >
          tanzil.net
        </Anchor>
      </Text>
    </Stack>
  );
}
