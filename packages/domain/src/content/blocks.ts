import type { InferType, ObjectShape } from 'yup';
import { LIMITS } from '../limits';
import { integer, itemId, list, oneOf, record, text, uuid, variants } from '../validation/fields';
import { isFilled, localised, localisedText } from './localised';
import { audioSchema, imageSchema, videoSchema } from './media';
import { passageSchema } from './passage';
import { problemsWhere, type ProblemCode } from './problems';
import { hasRichText, richTextSchema, type RichText } from './rich-text';

export const BLOCK_KINDS = [
  'text',
  'arabicText',
  'quran',
  'soundGrid',
  'image',
  'audio',
  'video',
] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

const block = <K extends BlockKind, Shape extends ObjectShape>(kind: K, shape: Shape) =>
  record({ id: uuid(), kind: oneOf([kind]), ...shape });

const caption = localisedText(LIMITS.description);
const gridCell = record({ id: itemId(), text: text(LIMITS.tile), audio: audioSchema.optional() });

const schemas = {
  text: block('text', { text: localised<RichText>(richTextSchema.optional()) }),
  arabicText: block('arabicText', { text: text(LIMITS.blockText), caption }),
  quran: block('quran', {
    passage: passageSchema.optional(),
    audio: audioSchema.optional(),
    caption,
  }),
  soundGrid: block('soundGrid', {
    columns: integer(2, 7),
    cells: list(gridCell, LIMITS.gridCells),
    caption,
  }),
  image: block('image', { image: imageSchema.optional(), caption }),
  audio: block('audio', { audio: audioSchema.optional(), caption }),
  video: block('video', { video: videoSchema.optional(), caption }),
};

export type GridCell = InferType<typeof gridCell>;
export type Block<K extends BlockKind = BlockKind> = {
  [P in K]: { kind: P } & InferType<(typeof schemas)[P]>;
}[K];

export const blockSchema = variants<Block>(schemas);

export function newBlock(kind: BlockKind, id: string): Block {
  switch (kind) {
    case 'text':
      return { id, kind, text: {} };
    case 'arabicText':
      return { id, kind, text: '', caption: {} };
    case 'soundGrid':
      return { id, kind, columns: 4, cells: [], caption: {} };
    default:
      return { id, kind, caption: {} };
  }
}

export function blockProblems(draft: Block): ProblemCode[] {
  switch (draft.kind) {
    case 'text':
      return problemsWhere({ noText: !Object.values(draft.text).some(hasRichText) });
    case 'arabicText':
      return problemsWhere({ noText: !isFilled(draft.text) });
    case 'quran':
      return problemsWhere({ noPassage: !draft.passage });
    case 'soundGrid':
      return problemsWhere({
        noText: draft.cells.length === 0,
        emptyCell: draft.cells.some((cell) => !isFilled(cell.text)),
      });
    case 'image':
      return problemsWhere({ noImage: !draft.image });
    case 'audio':
      return problemsWhere({ noAudio: !draft.audio });
    case 'video':
      return problemsWhere({ noVideo: !draft.video });
  }
}
