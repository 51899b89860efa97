import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@icc/domain';
import { Group, SegmentedControl } from '@mantine/core';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';

interface LanguageTabsProps {
  value: Language;
  onChange: (language: Language) => void;
  /** Ticks the languages that have a version. */
  isWritten?: (language: Language) => boolean;
}

/** Chooses the version that the `LocalisedInput`s below it show. */
export function LanguageTabs({ value, onChange, isWritten }: LanguageTabsProps) {
  const { t } = useTranslation();
  const tabs = LANGUAGES.map((language) => ({
    value: language,
    label: (
      <Group component="span" gap={4} justify="center" wrap="nowrap" lang={language}>
        {LANGUAGE_NAMES[language]}
        {isWritten?.(language) && <Check size={14} color="var(--icc-secondary-text)" />}
      </Group>
    ),
  }));
  return (
    <SegmentedControl
      aria-label={t('writingIn')}
      data={tabs}
      value={value}
      onChange={onChange}
      withItemsBorders={false}
      styles={{ label: { paddingInline: '0.375rem', fontSize: '0.875rem' } }}
    />
  );
}
