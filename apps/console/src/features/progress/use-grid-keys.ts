import { useDirection } from '@mantine/core';
import { useState, type FocusEvent, type KeyboardEvent } from 'react';

/** The lessons' titles are row -1, and the students' names are column -1. */
function placeOf(target: EventTarget) {
  const cell = target instanceof Element ? target.closest<HTMLTableCellElement>('td, th') : null;
  return cell && { row: Number(cell.parentElement?.dataset.index), column: cell.cellIndex - 1 };
}

/** The grid is one stop for Tab, and the arrow keys move within it. */
export function useGridKeys(columnCount: number) {
  const [tabStop, setTabStop] = useState({ row: 0, column: 0 });
  const rightwards = useDirection().dir === 'rtl' ? -1 : 1;

  function onKeyDown(event: KeyboardEvent<HTMLTableElement>) {
    const { row, column } = placeOf(event.target) ?? tabStop;
    const moves: Record<string, [row: number, column: number]> = {
      ArrowUp: [row - 1, column],
      ArrowDown: [row + 1, column],
      ArrowLeft: [row, column - rightwards],
      ArrowRight: [row, column + rightwards],
      Home: [row, 0],
      End: [row, columnCount - 1],
    };
    const move = moves[event.key];
    if (!move || event.altKey || event.metaKey) return;
    event.preventDefault();
    const cells = event.currentTarget.querySelectorAll(`[data-index="${move[0]}"] > *`);
    cells[move[1] + 1]?.querySelector<HTMLElement>('a, button')?.focus();
  }

  const onFocus = ({ target }: FocusEvent) => setTabStop(placeOf(target) ?? tabStop);

  return { tabStop, onKeyDown, onFocus };
}
