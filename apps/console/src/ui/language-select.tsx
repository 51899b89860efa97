import { LANGUAGE_NAMES, LANGUAGES, preferredLanguage, type Language } from '@icc/domain';
import { NativeSelect, type NativeSelectProps } from '@mantine/core';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface LanguageSelectProps extends Omit<NativeSelectProps, 'value' | 'onChange'> {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageSelect({ onChange, ...select }: LanguageSelectProps) {
  return (
    <NativeSelect
      data={OPTIONS}
      onChange={({ target }) => onChange(preferredLanguage([target.value]))}
      {...select}
    />
  );
}
