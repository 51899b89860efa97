import { isFilled, LIMITS, passageText, type Passage } from '@icc/domain';
import { Loader, NavLink, Paper, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, useQueries } from '../../platform';
import { ArabicText } from '../../ui';
import { useCitation } from './use-citation';

export function AyaSearch({ onPick }: { onPick: (passage: Passage) => void }) {
  const { t } = useTranslation('editors');
  const cite = useCitation();
  const [typed, setTyped] = useState('');
  const [words] = useDebouncedValue(typed, 250);
  const search = useQuery(
    useQueries().quran.searchQuran.queryOptions({
      input: { words },
      enabled: isFilled(words),
      staleTime: Infinity,
      placeholderData: keepPreviousData,
    }),
  );
  const matches = isFilled(typed) && isFilled(words) ? search.data?.matches : undefined;

  function pick(match: Passage) {
    setTyped('');
    onPick(match);
  }

  return (
    <div>
      <TextInput
        type="search"
        aria-label={t('quran.search')}
        placeholder={t('quran.search')}
        maxLength={LIMITS.prompt}
        leftSection={search.isFetching ? <Loader size="xs" /> : <Search size={16} />}
        error={search.isError && errorMessage(search.error)}
        data-scratch
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      {matches && (
        <Paper
          role="group"
          aria-label={t('quran.matches')}
          withBorder
          mt={4}
          mah="18rem"
          style={{ overflowY: 'auto' }}
        >
          {matches.map((match) => (
            <NavLink
              key={cite(match)}
              component="button"
              label={
                <ArabicText variant="quran" fz="1.375rem" ta="start">
                  {passageText(match)}
                </ArabicText>
              }
              description={cite(match)}
              onClick={() => pick(match)}
            />
          ))}
          {matches.length === 0 && (
            <Text role="status" size="sm" c="dimmed" p="sm">
              {t('quran.noMatch')}
            </Text>
          )}
        </Paper>
      )}
    </div>
  );
}
