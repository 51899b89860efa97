import { LIMITS, type Localised } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { setter, VersionInput, type Edit } from '../../../../editors';

export function CaptionInput<T extends { caption: Localised }>({
  block,
  edit,
}: {
  block: T;
  edit: Edit<T>;
}) {
  const { t } = useTranslation('lesson');
  return (
    <VersionInput
      label={t('caption')}
      placeholder={t('captionHelp')}
      multiline
      maxLength={LIMITS.description}
      value={block.caption}
      onChange={setter(edit, 'caption')}
    />
  );
}
