import { textDirection } from '@icc/domain';
import { Textarea, type TextareaProps } from '@mantine/core';
import type { ComponentProps } from 'react';
import { LocalisedInput } from '../../ui';
import { useContentFont, useWriting } from '../writing';
import styles from './parts.module.css';
import { useLimitNote } from './use-limit-note';

// The browser sizes these. Mantine's autosize would lay out the page twice for each field and key.
const GROWING = { autosize: false, className: styles.growing };

interface ContentInputProps extends Omit<TextareaProps, 'value' | 'onChange'> {
  value: string;
  onChange: (value: string) => void;
  maxLength: number;
}

/** Text that is the same for every reader, such as the sentence being studied. */
export function ContentInput({ value, onChange, ...field }: ContentInputProps) {
  return (
    <Textarea
      {...GROWING}
      dir={textDirection(value) ?? undefined}
      spellCheck={false}
      classNames={{ input: useContentFont()(value) }}
      error={useLimitNote(value, field.maxLength)}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      {...field}
    />
  );
}

type VersionInputProps = Omit<ComponentProps<typeof LocalisedInput>, 'language'> & {
  maxLength: number;
};

/** Text with a version for each language, showing the one being written. */
export function VersionInput(field: VersionInputProps) {
  const writing = useWriting();
  const note = useLimitNote(field.value[writing.language] ?? '', field.maxLength);
  return <LocalisedInput error={note} {...(field.multiline && GROWING)} {...writing} {...field} />;
}
