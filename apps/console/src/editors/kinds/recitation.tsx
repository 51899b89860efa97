import { LIMITS, recitationFrom, recitationSource, type RecitationSource } from '@icc/domain';
import { Button, Checkbox } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { AudioField } from '../../ui/media';
import { fileSetter, setter, type Edit } from '../edit';
import type { EditorProps } from '../editor';
import { ContentInput } from '../parts/inputs';
import { PassageField } from '../quran/passage-field';

export function RecitationEditor({ content, edit }: EditorProps<'recitation'>) {
  const { t } = useTranslation('editors');
  const { passage, text, audio, hideText } = recitationSource(content);
  const editSource: Edit<RecitationSource> = (update) =>
    edit((current) => recitationFrom(update(recitationSource(current))));
  const setPassage = setter(editSource, 'passage');

  return (
    <>
      <PassageField value={passage} onChange={setPassage} />
      {passage ? (
        <Button variant="default" w="fit-content" onClick={() => setPassage(undefined)}>
          {t('recitation.useText')}
        </Button>
      ) : (
        <ContentInput
          label={t('recitation.text')}
          maxLength={LIMITS.blockText}
          value={text}
          onChange={setter(editSource, 'text')}
        />
      )}
      <Checkbox
        label={t('recitation.hide')}
        checked={hideText}
        onChange={({ target }) => setter(editSource, 'hideText')(target.checked)}
      />
      <AudioField
        label={t('recitation.audio')}
        value={audio}
        onChange={fileSetter(editSource, 'audio')}
      />
    </>
  );
}
