import { expect, test } from 'vitest';
import { keptDrafts } from './kept-drafts';

const openTab = () => keptDrafts('maryam', 'markings');

function write(tab, change) {
  tab.setState(change);
  window.dispatchEvent(new StorageEvent('storage', { key: tab.persist.getOptions().name }));
}

test("two tabs keep each other's drafts, and bring back none that was sent", () => {
  const [first, second] = [openTab(), openTab()];
  write(first, { amina: 'Hold the ghunna', bilal: 'Well read' });
  write(first, { bilal: undefined });
  write(second, { yusuf: 'Once more' });

  expect(openTab().getState()).toEqual({ amina: 'Hold the ghunna', yusuf: 'Once more' });
});
