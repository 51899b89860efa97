import { LIMITS } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { ContentInput, fileSetter, setter } from '../../../../editors';
import { fontClasses } from '../../../../ui';
import { AudioField, ImageField, VideoField } from '../../../../ui/media';
import type { BlockProps } from './block-props';
import { CaptionInput } from './caption-input';

export function ArabicTextEditor({ block, edit }: BlockProps<'arabicText'>) {
  const { t } = useTranslation('lesson');
  return (
    <>
      <ContentInput
        aria-label={t('blocks.arabicText')}
        lang="ar"
        dir="rtl"
        data-tall
        classNames={{ input: fontClasses.arabic }}
        maxLength={LIMITS.blockText}
        value={block.text}
        onChange={setter(edit, 'text')}
      />
      <CaptionInput block={block} edit={edit} />
    </>
  );
}

export function ImageEditor({ block, edit }: BlockProps<'image'>) {
  const { t } = useTranslation('lesson');
  return (
    <>
      <ImageField
        label={t('blocks.image')}
        value={block.image}
        onChange={fileSetter(edit, 'image')}
      />
      <CaptionInput block={block} edit={edit} />
    </>
  );
}

export function AudioEditor({ block, edit }: BlockProps<'audio'>) {
  const { t } = useTranslation('lesson');
  return (
    <>
      <AudioField
        label={t('blocks.audio')}
        value={block.audio}
        onChange={fileSetter(edit, 'audio')}
      />
      <CaptionInput block={block} edit={edit} />
    </>
  );
}

export function VideoEditor({ block, edit }: BlockProps<'video'>) {
  const { t } = useTranslation('lesson');
  return (
    <>
      <VideoField
        label={t('blocks.video')}
        value={block.video}
        onChange={fileSetter(edit, 'video')}
      />
      <CaptionInput block={block} edit={edit} />
    </>
  );
}
