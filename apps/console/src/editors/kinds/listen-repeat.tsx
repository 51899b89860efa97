import { LIMITS } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { AudioField } from '../../ui/media';
import { fileSetter, setter, within } from '../edit';
import type { EditorProps } from '../editor';
import { ContentInput } from '../parts/inputs';

export function ListenRepeatEditor({ content: { question }, edit }: EditorProps<'listenRepeat'>) {
  const { t } = useTranslation('editors');
  const editQuestion = within(edit, 'question');
  return (
    <>
      <AudioField
        label={t('repeat.audio')}
        value={question.audio}
        onChange={fileSetter(editQuestion, 'audio')}
      />
      <ContentInput
        label={t('repeat.text')}
        maxLength={LIMITS.prompt}
        value={question.text}
        onChange={setter(editQuestion, 'text')}
      />
    </>
  );
}
