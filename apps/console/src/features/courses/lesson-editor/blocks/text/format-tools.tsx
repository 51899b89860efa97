import { useEditorState, type ChainedCommands, type Editor } from '@tiptap/react';
import { Bold, Heading, Italic, List, ListOrdered } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, keepFocus } from '../../../../../editors';
import styles from './text-editor.module.css';

const TOOLS = [
  { name: 'bold', icon: Bold, toggle: (chain: ChainedCommands) => chain.toggleBold() },
  { name: 'italic', icon: Italic, toggle: (chain: ChainedCommands) => chain.toggleItalic() },
  {
    name: 'heading',
    icon: Heading,
    toggle: (chain: ChainedCommands) => chain.toggleNode('heading', 'paragraph'),
  },
  { name: 'bulletList', icon: List, toggle: (chain: ChainedCommands) => chain.toggleBulletList() },
  {
    name: 'orderedList',
    icon: ListOrdered,
    toggle: (chain: ChainedCommands) => chain.toggleOrderedList(),
  },
] as const;

export const FormatTools = memo(function FormatTools({ editor }: { editor: Editor }) {
  const { t } = useTranslation('lesson');
  const areOn = useEditorState({
    editor,
    selector: () => TOOLS.map(({ name }) => editor.isActive(name)),
  });
  return (
    <div role="group" aria-label={t('format.title')} className={styles.tools}>
      {TOOLS.map(({ name, icon, toggle }, index) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`format.${name}`)}
          isPressed={areOn[index]}
          onMouseDown={keepFocus}
          onClick={() => toggle(editor.chain().focus()).run()}
        />
      ))}
    </div>
  );
});
