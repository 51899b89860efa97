import { Button, TextInput } from '@mantine/core';
import { Search, SearchX } from 'lucide-react';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { EmptyState } from './empty-state';
import { findByName, type Named } from './find-by-name';

export function useStudentSearch<Student extends Named>(students: Student[]) {
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  const found = useMemo(() => findByName(students, sought, language), [students, sought, language]);
  return { typed, setTyped, sought, found };
}

interface SearchProps {
  search: { typed: string; setTyped: (typed: string) => void };
}

export function StudentSearch({ search }: SearchProps) {
  const { t } = useTranslation();
  return (
    <TextInput
      type="search"
      aria-label={t('search.label')}
      placeholder={t('search.label')}
      leftSection={<Search size={16} />}
      flex="1 1 12rem"
      maw="21rem"
      value={search.typed}
      onChange={({ target }) => search.setTyped(target.value)}
    />
  );
}

export function NoStudentFound({ search }: SearchProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('search.none')} message={t('search.noneHelp')}>
      <Button variant="default" onClick={() => search.setTyped('')}>
        {t('search.clear')}
      </Button>
    </EmptyState>
  );
}
