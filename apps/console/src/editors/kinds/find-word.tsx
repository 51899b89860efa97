import { isFilled, retypeFindWord, splitWords } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { toggled, within } from '../edit';
import type { EditorProps } from '../editor';
import { TileButton, Tray } from '../parts/tiles';
import { StudyInput } from '../quran/study-input';

export function FindWordEditor({ content: { question, key }, edit }: EditorProps<'findWord'>) {
  const { t } = useTranslation('editors');
  const editTargets = within(within(edit, 'key'), 'positions');
  return (
    <>
      <StudyInput
        label={t('text')}
        value={question.text}
        onChange={(typed) => edit((current) => retypeFindWord(current, typed))}
      />
      {isFilled(question.text) && (
        <Tray label={t('findWord.pick')} text={question.text}>
          {splitWords(question.text).map((word, position) => (
            <TileButton
              key={position}
              text={word}
              isChosen={key.positions.includes(position)}
              onClick={() => editTargets((positions) => toggled(positions, position))}
            />
          ))}
        </Tray>
      )}
    </>
  );
}
