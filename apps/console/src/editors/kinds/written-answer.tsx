import { LIMITS } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { setter, within } from '../edit';
import type { EditorProps } from '../editor';
import { ContentInput } from '../parts/inputs';

export function WrittenAnswerEditor({ content, edit }: EditorProps<'writtenAnswer'>) {
  const { t } = useTranslation('editors');
  return (
    <ContentInput
      label={t('written.model')}
      description={t('written.modelHelp')}
      data-tall
      maxLength={LIMITS.writtenAnswer}
      value={content.key.modelAnswer}
      onChange={setter(within(edit, 'key'), 'modelAnswer')}
    />
  );
}
