import { isFilled, LIMITS, memoryRecallFrom, splitWords } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import type { EditorProps } from '../editor';
import { ContentInput } from '../parts/inputs';
import { TileButton, Tray } from '../parts/tiles';

export function MemoryRecallEditor({ content: { key }, edit }: EditorProps<'memoryRecall'>) {
  const { t } = useTranslation('editors');
  return (
    <>
      <ContentInput
        label={t('text')}
        maxLength={LIMITS.prompt}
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
