import { acceptedIn, DICTATION_FIELD, LIMITS } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { AudioField } from '../../ui/media';
import { fileSetter, within, withinItem } from '../edit';
import type { EditorProps } from '../editor';
import { ContentInput } from '../parts/inputs';
import { TypedAnswers } from '../parts/typed-answers';

export function DictationEditor({ content: { question, key }, edit }: EditorProps<'dictation'>) {
  const { t } = useTranslation('editors');
  const editKey = within(edit, 'key');
  const editAccepted = within(withinItem(within(editKey, 'fields'), DICTATION_FIELD), 'accepted');

  return (
    <>
      <AudioField
        label={t('dictation.audio')}
        value={question.audio}
        onChange={fileSetter(within(edit, 'question'), 'audio')}
      />
      <ContentInput
        label={t('dictation.text')}
        maxLength={LIMITS.shortAnswer}
        value={acceptedIn(key, DICTATION_FIELD)[0] ?? ''}
        onChange={(typed) => editAccepted((accepted) => [typed, ...accepted.slice(1)])}
      />
      <TypedAnswers ids={[DICTATION_FIELD]} answerKey={key} edit={editKey} />
    </>
  );
}
