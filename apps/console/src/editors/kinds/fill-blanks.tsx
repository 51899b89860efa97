import { Button } from '@mantine/core';
import { TextCursorInput } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { within } from '../edit';
import type { EditorProps } from '../editor';
import { TileButton, Tray } from '../parts/tiles';
import { StudyInput } from '../quran/study-input';
import { TypedAnswers } from '../parts/typed-answers';
import { retyped, sentenceOf, stretchesOf, withGap, withoutGap, type Stretch } from './gapped-text';

const NOTHING: Stretch = { start: 0, end: 0 };

export function FillBlanksEditor({ content, edit }: EditorProps<'fillBlanks'>) {
  const { t } = useTranslation('editors');
  const [selection, setSelection] = useState(NOTHING);
  const { text, gaps } = sentenceOf(content);

  function hideSelection() {
    edit((current) => withGap(current, selection));
    setSelection(NOTHING);
  }

  return (
    <>
      <StudyInput
        label={t('sentence')}
        placeholder={t('blanks.sentenceHelp')}
        value={text}
        onChange={(typed) => edit((current) => retyped(current, typed))}
        onSelect={({ currentTarget: { selectionStart: start, selectionEnd: end } }) =>
          setSelection(start === end ? NOTHING : { start, end })
        }
      />
      {text.trim() && (
        <div>
          <Tray label={t('blanks.pick')} description={t('blanks.pickHelp')} text={text}>
            {stretchesOf(content).map(({ id, ...stretch }, index) => (
              <TileButton
                key={index}
                text={text.slice(stretch.start, stretch.end)}
                isChosen={id !== undefined}
                onClick={() =>
                  edit((current) => (id ? withoutGap(current, id) : withGap(current, stretch)))
                }
              />
            ))}
          </Tray>
          {text.slice(selection.start, selection.end).trim() && (
            <Button
              variant="light"
              mt="xs"
              leftSection={<TextCursorInput size={16} />}
              onClick={hideSelection}
            >
              {t('blanks.fromSelection')}
            </Button>
          )}
        </div>
      )}
      <TypedAnswers
        ids={gaps.map(({ id }) => id)}
        answerKey={content.key}
        edit={within(edit, 'key')}
      />
    </>
  );
}
