import { isFilled, memoryRecallFrom, splitWords } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import type { EditorProps } from '../editor';
import { TileButton, Tray } from '../parts/tiles';
import { StudyInput } from '../quran/study-input';

export function MemoryRecallEditor({ content: { key }, edit }: EditorProps<'memoryRecall'>) {
  const { t } = useTranslation('editors');
  return (
    <>
      <StudyInput
        label={t('text')}
        value={key.text}
        onChange={(text) => edit(() => memoryRecallFrom({ ...key, text }))}
      />
      {isFilled(key.text) && (
        <Tray label={t('recall.pick')} description={t('recall.help')} text={key.text}>
          {splitWords(key.text).map((word, position) => (
            <TileButton
              key={position}
              text={word}
              isChosen={position >= key.openingWords}
              onClick={() => edit(() => memoryRecallFrom({ ...key, openingWords: position }))}
            />
          ))}
        </Tray>
      )}
    </>
  );
}
