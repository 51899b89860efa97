import { ALPHABET, HARAKAT, OTHER_LETTERS } from '@icc/domain';
import { UnstyledButton } from '@mantine/core';
import { Delete, Space } from 'lucide-react';
import { memo, type ComponentProps, type MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollClearance } from '../../ui';
import styles from './arabic-keyboard.module.css';

const CHARACTERS = [...ALPHABET, ...OTHER_LETTERS, 'ـ', '،', '؟'];

/** Leaves the caret in the field being written. */
export const keepFocus = (event: MouseEvent) => event.preventDefault();

// Nothing else types into both plain and rich fields as a real key does, within their limits.
const press = (command: 'insertText' | 'delete', text?: string) => () =>
  document.execCommand(command, false, text);

function Key(button: ComponentProps<'button'>) {
  return (
    <UnstyledButton className={styles.key} tabIndex={-1} title={button['aria-label']} {...button} />
  );
}

/** Types into whichever field has the caret. */
export const ArabicKeyboard = memo(function ArabicKeyboard() {
  const { t } = useTranslation('editors');
  return (
    <div
      role="group"
      aria-label={t('keyboard.title')}
      dir="rtl"
      className={styles.keyboard}
      onMouseDown={keepFocus}
    >
      <ScrollClearance edge="bottom" size="14rem" />
      {CHARACTERS.map((character) => (
        <Key key={character} lang="ar" onClick={press('insertText', character)}>
          {character}
        </Key>
      ))}
      {HARAKAT.map(({ name, sign }) => (
        <Key
          key={name}
          data-sign
          aria-label={t(`harakat.${name}`)}
          onClick={press('insertText', sign)}
        >
          {`◌${sign}`}
        </Key>
      ))}
      <Key
        aria-label={t('keyboard.space')}
        style={{ gridColumn: 'span 3' }}
        onClick={press('insertText', ' ')}
      >
        <Space size={20} />
      </Key>
      <Key
        aria-label={t('keyboard.backspace')}
        style={{ gridColumn: 'span 2' }}
        onClick={press('delete')}
      >
        <Delete size={20} style={{ scale: '-1 1', height: '1.8em' }} />
      </Key>
    </div>
  );
});
