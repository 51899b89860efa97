import {
  BLOCK_KINDS,
  type Aya,
  type Block,
  type GridCell,
  type Localised,
  type PublishedExercise,
} from '@icc/domain';
import { inRuns } from './aya-runs';

/** A list is laid out afresh whenever a row comes or goes, so a row of ayat fills a screen or two. */
const RUN_CHARACTERS = 900;

export type BlockPart =
  | { type: 'opening'; block: Block }
  | { type: 'ayat'; ayat: Aya[] }
  | { type: 'passageFoot' }
  | { type: 'gridLine'; cells: GridCell[]; columns: number; letters: number }
  | { type: 'caption'; caption: Localised }
  | { type: 'unknown' };

export type Row = { key: string } & (
  | { type: 'block'; blockId: string; part: BlockPart }
  | { type: 'practiceHeading' }
  | { type: 'exercise'; exercise: PublishedExercise; number: number }
);

function bodyOf(block: Block, runLength: number): BlockPart[] {
  if (block.kind === 'quran' && block.passage) {
    const runs = inRuns(block.passage.ayat, runLength);
    return [...runs.map((ayat): BlockPart => ({ type: 'ayat', ayat })), { type: 'passageFoot' }];
  }
  if (block.kind !== 'soundGrid') return [];

  const { cells, columns } = block;
  const letters = Math.max(...cells.map(({ text }) => text.replace(/\p{M}/gu, '').length));
  return Array.from({ length: Math.ceil(cells.length / columns) }, (_, line) => ({
    type: 'gridLine',
    cells: cells.slice(line * columns, (line + 1) * columns),
    columns,
    letters,
  }));
}

/** By default, each aya is a part of its own. */
export function partsOf(block: Block, runLength = 0): BlockPart[] {
  if (!BLOCK_KINDS.includes(block.kind)) return [{ type: 'unknown' }];
  const caption: BlockPart[] =
    'caption' in block ? [{ type: 'caption', caption: block.caption }] : [];
  return [{ type: 'opening', block }, ...bodyOf(block, runLength), ...caption];
}

/** A passage or a grid is many rows, so that a list draws only what is in view. */
export function lessonRows(
  blocks: readonly Block[],
  exercises: readonly PublishedExercise[],
): Row[] {
  const reading = blocks.flatMap((block) =>
    partsOf(block, RUN_CHARACTERS).map((part, index): Row => ({
      key: `${block.id}:${index}`,
      type: 'block',
      blockId: block.id,
      part,
    })),
  );
  const practice = exercises
    .filter(({ isTest }) => !isTest)
    .map((exercise, index): Row => ({
      key: exercise.id,
      type: 'exercise',
      exercise,
      number: index + 1,
    }));

  if (practice.length === 0) return reading;
  return [...reading, { key: 'practice', type: 'practiceHeading' }, ...practice];
}

/** A row that plays is a type of its own, so that it isn't recycled, and plays on out of view. */
export function recyclingTypeOf(row: Row): string {
  if (row.type !== 'block') return row.type;
  if (row.part.type !== 'opening') return row.part.type;
  const { block } = row.part;
  return 'audio' in block || 'video' in block ? row.key : block.kind;
}
