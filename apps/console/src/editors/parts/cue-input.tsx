import { LIMITS, type Cue } from '@icc/domain';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioField, ImageField } from '../../ui/media';
import { fileSetter, setter, type Edit } from '../edit';
import { useContentFont, useWriting } from '../writing';
import { RemoveButton } from './buttons';
import { VersionInput } from './inputs';

interface CueInputProps<T extends Cue> {
  cue: T;
  edit: Edit<T>;
  name: string;
  /** With a placeholder of its own, the name is shown above the field rather than in it. */
  placeholder?: string;
  autoFocus?: boolean;
  isOptional?: boolean;
  leading?: ReactNode;
  onRemove?: () => void;
}

/** A prompt or a choice: text, with a button each for a picture and a sound. */
export function CueInput<T extends Cue>(props: CueInputProps<T>) {
  const { cue, edit, name, placeholder, autoFocus, isOptional, leading, onRemove } = props;
  const { t } = useTranslation('editors');
  const font = useContentFont()(cue.text[useWriting().language] ?? '');
  const naming = placeholder
    ? { label: name, placeholder }
    : { 'aria-label': name, placeholder: name, classNames: { input: font } };

  return (
    <Group gap={4} wrap="nowrap" align={placeholder ? 'end' : 'center'}>
      {leading}
      <VersionInput
        {...naming}
        multiline
        minRows={1}
        flex={1}
        autoFocus={autoFocus}
        data-optional={isOptional || undefined}
        maxLength={LIMITS.prompt}
        value={cue.text}
        onChange={setter(edit, 'text')}
      />
      <ImageField
        compact
        label={t('pictureFor', { name })}
        value={cue.image}
        onChange={fileSetter(edit, 'image')}
      />
      <AudioField
        compact
        label={t('soundFor', { name })}
        value={cue.audio}
        onChange={fileSetter(edit, 'audio')}
      />
      {onRemove && <RemoveButton name={name} onClick={onRemove} />}
    </Group>
  );
}
