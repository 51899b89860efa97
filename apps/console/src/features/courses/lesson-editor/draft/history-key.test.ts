import { expect, test } from 'vitest';
import { historyKey } from './history-key';

test.each([
  ['Ctrl+Z', 'undo', { key: 'z', code: 'KeyZ', ctrlKey: true }],
  ['Cmd+Shift+Z', 'redo', { key: 'Z', code: 'KeyZ', metaKey: true, shiftKey: true }],
  ['Ctrl+Y', 'redo', { key: 'y', code: 'KeyY', ctrlKey: true }],
  ['Ctrl+Z on an Arabic layout', 'undo', { key: 'ئ', code: 'KeyZ', ctrlKey: true }],
  ['Ctrl+Z on a French layout', 'undo', { key: 'z', code: 'KeyW', ctrlKey: true }],
  ['Ctrl+W on a French layout', null, { key: 'w', code: 'KeyZ', ctrlKey: true }],
  ['Z alone', null, { key: 'z', code: 'KeyZ' }],
])('%s means %s', (_keys, action, event) => {
  expect(historyKey(new KeyboardEvent('keydown', event))).toBe(action);
});

test.each([
  ['a field of the draft', 'undo', '<textarea>Bism</textarea>'],
  ['a field beside the draft', null, '<textarea data-scratch>Bism</textarea>'],
  ['a dialog over the draft', null, '<div aria-modal="true"><textarea></textarea></div>'],
])('Ctrl+Z in %s means %s', (_place, action, html) => {
  document.body.innerHTML = html;
  const event = new KeyboardEvent('keydown', { key: 'z', ctrlKey: true });
  document.querySelector('textarea')?.dispatchEvent(event);
  expect(historyKey(event)).toBe(action);
});
