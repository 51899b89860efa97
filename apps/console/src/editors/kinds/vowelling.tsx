import { isFilled, splitWords, vowellingFrom } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import type { EditorProps } from '../editor';
import { OptionGroup } from '../parts/option-group';
import { Tile, Tray } from '../parts/tiles';
import { StudyInput } from '../quran/study-input';

export function VowellingEditor({ content: { question, key }, edit }: EditorProps<'vowelling'>) {
  const { t } = useTranslation('editors');
  return (
    <>
      <StudyInput
        label={t('vowelling.text')}
        value={key.text}
        onChange={(typed) => edit(() => vowellingFrom(typed, question.scope))}
      />
      <OptionGroup
        label={t('vowelling.scope')}
        options={['all', 'endings']}
        nameOf={(scope) => t(`vowelling.${scope}`)}
        value={question.scope}
        onChange={(scope) => edit(() => vowellingFrom(key.text, scope))}
      />
      {isFilled(question.text) && (
        <Tray label={t('vowelling.given')}>
          {splitWords(question.text).map((word, position) => (
            <Tile key={position} text={word} />
          ))}
        </Tray>
      )}
    </>
  );
}
