import {
  directionOf,
  hasRichText,
  LANGUAGE_NAMES,
  toPlainText,
  type Language,
  type RichText,
} from '@icc/domain';
import { Paper, Text } from '@mantine/core';
import { useForceUpdate } from '@mantine/hooks';
import type { EditorProps } from '@tiptap/pm/view';
import { EditorContent, useEditor } from '@tiptap/react';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, useWriting, within } from '../../../../../editors';
import type { BlockProps } from '../block-props';
import { fromDocument, toDocument } from './document';
import { extensions } from './extensions';
import { FormatTools } from './format-tools';
import styles from './text-editor.module.css';

const NO_TEXT: RichText = [];

export function TextEditor({ block, edit }: BlockProps<'text'>) {
  const { language, courseLanguage } = useWriting();
  const original = block.text[courseLanguage] ?? NO_TEXT;
  return (
    <>
      {language !== courseLanguage && hasRichText(original) && (
        <Paper
          bg="var(--icc-background)"
          p="sm"
          lang={courseLanguage}
          dir={directionOf(courseLanguage)}
        >
          <Text size="xs" c="dimmed">
            {LANGUAGE_NAMES[courseLanguage]}
          </Text>
          <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
            {toPlainText(original)}
          </Text>
        </Paper>
      )}
      <RichTextInput
        key={language}
        language={language}
        value={block.text[language] ?? NO_TEXT}
        onChange={setter(within(edit, 'text'), language)}
      />
    </>
  );
}

interface RichTextInputProps {
  language: Language;
  value: RichText;
  onChange: (value: RichText) => void;
}

function RichTextInput({ language, value, onChange }: RichTextInputProps) {
  const { t } = useTranslation('lesson');
  const [content] = useState(() => toDocument(value));
  const shown = useRef(value);
  const redraw = useForceUpdate();
  // Given a new object, the editor would update its view a second time at every key.
  const editorProps = useMemo<EditorProps>(
    () => ({
      attributes: {
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': t('blocks.text'),
        class: styles.text ?? '',
        lang: language,
        dir: directionOf(language),
      },
      // Tab moves on to the next control, rather than nest a list that a lesson can't hold.
      handleDOMEvents: { keydown: (_view, { key }) => key === 'Tab' },
    }),
    [language, t],
  );
  const editor = useEditor({
    extensions,
    content,
    editorProps,
    onUpdate({ editor: changed }) {
      shown.current = fromDocument(changed.getJSON());
      onChange(shown.current);
      redraw();
    },
  });

  // The draft has the last word: it may have been undone, or have refused a paste as too long.
  useLayoutEffect(() => {
    if (shown.current === value) return;
    shown.current = value;
    const { from } = editor.state.selection;
    editor
      .chain()
      .setContent(toDocument(value), { emitUpdate: false })
      .setTextSelection(from)
      .run();
  });

  return (
    <div className={styles.frame}>
      <FormatTools editor={editor} />
      <EditorContent editor={editor} />
    </div>
  );
}
