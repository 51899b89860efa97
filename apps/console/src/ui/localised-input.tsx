import { directionOf, localise, textDirection, type Language, type Localised } from '@icc/domain';
import { Textarea, TextInput, type TextareaProps, type TextInputProps } from '@mantine/core';
import type { ChangeEvent } from 'react';

type SharedProps = Omit<TextInputProps & TextareaProps, 'value' | 'onChange'>;

interface LocalisedInputProps extends SharedProps {
  value: Localised;
  onChange: (value: Localised) => void;
  /** The version being written. */
  language: Language;
  courseLanguage?: Language;
  multiline?: boolean;
}

/** An empty version shows, as its placeholder, the text that its readers get instead. */
export function LocalisedInput({
  value,
  onChange,
  language,
  courseLanguage = language,
  multiline,
  placeholder,
  ...rest
}: LocalisedInputProps) {
  const text = value[language] ?? '';
  const shown = localise(value, { language, courseLanguage });
  const field = {
    lang: language,
    // Mantine puts `dir` on a wrapper, where `auto` would not see the typed text.
    dir: textDirection(shown) ?? directionOf(language),
    value: text,
    placeholder: shown || placeholder,
    onChange: ({ target }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      onChange({ ...value, [language]: target.value || undefined }),
    ...rest,
  };
  return multiline ? <Textarea autosize minRows={2} {...field} /> : <TextInput {...field} />;
}
