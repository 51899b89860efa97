import { LIMITS, localise, type Cue } from '@icc/domain';
import { Group } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioField, ImageField } from '../../ui/media';
import { fileSetter, setter, type Edit } from '../edit';
import { useContentFont, useWriting } from '../writing';
import { RemoveButton } from './buttons';
import { VersionInput } from './inputs';

interface Field {
  name: string;
  /** With a placeholder of its own, the name is shown above the field rather than in it. */
  placeholder?: string;
  autoFocus?: boolean;
  isOptional?: boolean;
}

interface CueInputProps<T extends Cue> extends Field {
  cue: T;
  edit: Edit<T>;
  leading?: ReactNode;
  onRemove?: () => void;
}

/** A prompt or a choice: text, with a button each for a picture and a sound. */
export function CueInput<T extends Cue>({
  cue,
  edit,
  leading,
  onRemove,
  ...field
}: CueInputProps<T>) {
  const editCue = useCallbackRef<Edit<Cue>>((update) =>
    edit((current) => ({ ...current, ...update(current) })),
  );
  return (
    <Group gap={4} align={field.placeholder ? 'end' : 'center'}>
      {leading}
      <CueText {...field} text={cue.text} edit={editCue} />
      <Group gap={2} wrap="nowrap" ms="auto" mih="var(--icc-control)">
        <CueFiles name={field.name} image={cue.image} audio={cue.audio} edit={editCue} />
        {onRemove && <RemoveButton name={field.name} onClick={onRemove} />}
      </Group>
    </Group>
  );
}

type PartProps<Part extends keyof Cue> = Field & Pick<Cue, Part> & { edit: Edit<Cue> };

const CueText = memo(function CueText(props: PartProps<'text'>) {
  const { text, edit, name, placeholder, autoFocus, isOptional } = props;
  const font = useContentFont()(localise(text, useWriting()));
  const naming = placeholder
    ? { label: name, placeholder }
    : { 'aria-label': name, placeholder: name, classNames: { input: font } };

  return (
    <VersionInput
      {...naming}
      multiline
      flex="1 1 8rem"
      autoFocus={autoFocus}
      data-optional={isOptional || undefined}
      maxLength={LIMITS.prompt}
      value={text}
      onChange={setter(edit, 'text')}
    />
  );
});

const CueFiles = memo(function CueFiles({
  name,
  image,
  audio,
  edit,
}: PartProps<'image' | 'audio'>) {
  const { t } = useTranslation('editors');
  return (
    <>
      <ImageField
        compact
        label={t('pictureFor', { name })}
        value={image}
        onChange={fileSetter(edit, 'image')}
      />
      <AudioField
        compact
        label={t('soundFor', { name })}
        value={audio}
        onChange={fileSetter(edit, 'audio')}
      />
    </>
  );
});
