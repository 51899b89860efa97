import type { BlockKind } from '@icc/domain';
import {
  BookOpenText,
  Grid3x3,
  Image,
  PenTool,
  Type,
  Video,
  Volume2,
  type LucideIcon,
} from 'lucide-react';
import type { ComponentType } from 'react';
import type { BlockProps } from './block-props';
import { SoundGridEditor } from './grid/sound-grid-editor';
import { QuranEditor } from './quran-editor';
import { ArabicTextEditor, AudioEditor, ImageEditor, VideoEditor } from './simple-editors';
import { TextEditor } from './text/text-editor';

export const BLOCK_ICONS: Record<BlockKind, LucideIcon> = {
  text: Type,
  arabicText: PenTool,
  quran: BookOpenText,
  soundGrid: Grid3x3,
  image: Image,
  audio: Volume2,
  video: Video,
};

const editors: { [K in BlockKind]: ComponentType<BlockProps<K>> } = {
  text: TextEditor,
  arabicText: ArabicTextEditor,
  quran: QuranEditor,
  soundGrid: SoundGridEditor,
  image: ImageEditor,
  audio: AudioEditor,
  video: VideoEditor,
};

export function BlockEditor<K extends BlockKind>(props: BlockProps<K>) {
  const kind: K = props.block.kind;
  const Editor: ComponentType<BlockProps<K>> = editors[kind];
  return <Editor {...props} />;
}
