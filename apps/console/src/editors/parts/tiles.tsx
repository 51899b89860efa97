import { bindSigns, textDirection } from '@icc/domain';
import { Input, Text } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { useContentFont } from '../writing';
import styles from './parts.module.css';

interface TrayProps {
  label: string;
  description?: string;
  /** The text whose direction the tiles follow. Without one they run as Arabic does. */
  text?: string;
  /** Lines single letters up in columns. */
  isGrid?: boolean;
  children: ReactNode;
}

export function Tray({ label, description, text = '', isGrid, children }: TrayProps) {
  return (
    <Input.Wrapper label={label} description={description} labelElement="div">
      <Text
        component="div"
        role="group"
        aria-label={label}
        dir={textDirection(text) ?? 'rtl'}
        className={styles.words}
        data-grid={isGrid}
        mt={4}
      >
        {children}
      </Text>
    </Input.Wrapper>
  );
}

function TileText({ text }: { text: string }) {
  return <span className={useContentFont()(text)}>{bindSigns(text)}</span>;
}

export function Tile({ text }: { text: string }) {
  return (
    <span className={styles.tile}>
      <TileText text={text} />
    </span>
  );
}

interface TileButtonProps extends ComponentProps<'button'> {
  text: string;
  isChosen?: boolean;
  note?: string;
}

export function TileButton({ text, isChosen, note, ...button }: TileButtonProps) {
  return (
    <button
      type="button"
      aria-pressed={isChosen}
      data-chosen={isChosen || undefined}
      {...button}
      className={styles.tile}
    >
      <TileText text={text} />
      {note && (
        <Text component="span" display="block" size="xs" pb={4}>
          {note}
        </Text>
      )}
    </button>
  );
}
