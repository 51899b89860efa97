import { newItemId, type AudioRef, type GridCell } from '@icc/domain';

const COMMA = /[,،\t\n]/;

/** Spaces part the cells, unless there are commas or tabs, which let a cell hold several words. */
export const cellTexts = (typed: string): string[] =>
  typed
    .split(/[,،\t]/.test(typed) ? COMMA : /\s/)
    .map((text) => text.trim())
    .filter(Boolean);

export function typedCells(cells: GridCell[]): string {
  const texts = cells.map(({ text }) => text);
  return texts.some((text) => /\s/.test(text)) ? `${texts.join('، ')}،` : texts.join(' ');
}

export type Recordings = Map<string, AudioRef>;

export const withRecordingsOf = (earlier: Recordings, cells: GridCell[]): Recordings =>
  new Map([
    ...earlier,
    ...cells.flatMap(({ text, audio }) => (audio ? [[text, audio] as const] : [])),
  ]);

/**
 * A cell keeps its recording when it moves, or when its spelling is mended where it stands.
 * One that is cut and pasted back gets its `earlier` recording again.
 */
export function retypeCells(cells: GridCell[], typed: string, earlier: Recordings): GridCell[] {
  const texts = cellTexts(typed);
  const isInPlace = texts.length === cells.length;
  const spare = new Set(cells);
  const claim = (cell?: GridCell) => (cell && spare.delete(cell) ? cell : undefined);

  const unmoved = texts.map((text, index) =>
    cells[index]?.text === text ? claim(cells[index]) : undefined,
  );
  const found = texts.map(
    (text, index) => unmoved[index] ?? claim([...spare].find((cell) => cell.text === text)),
  );
  return texts.map(
    (text, index) =>
      found[index] ?? {
        id: newItemId(),
        audio: earlier.get(text),
        ...(isInPlace && claim(cells[index])),
        text,
      },
  );
}
