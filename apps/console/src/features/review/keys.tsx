import { Kbd } from '@mantine/core';
import { useCallbackRef, useWindowEvent } from '@mantine/hooks';
import styles from './keys.module.css';

const WRITING = 'input, textarea, select';

/** In a menu or a dialog, other than one that holds the marking tools themselves. */
const isElsewhere = (element: Element) =>
  element.closest('[role="menu"], [role="dialog"]') !== null && !element.closest('[data-marking]');

/** A control that the keyboard has reached keeps the keys that work it. */
function belongsToControl({ target, ctrlKey, metaKey, altKey }: KeyboardEvent, code: string) {
  if (!(target instanceof Element)) return false;
  if (isElsewhere(target)) return true;
  if (ctrlKey || metaKey) return code !== 'Enter';
  if (altKey || target.matches(WRITING)) return true;
  if (code.startsWith('Arrow')) return target.matches('[role="slider"]');
  return (code === 'Enter' || code === 'Space') && target.matches('button, a, summary');
}

function leave(selector: string) {
  const { activeElement } = document;
  const isIn = activeElement?.matches(selector) && !isElsewhere(activeElement);
  if (isIn && activeElement instanceof HTMLElement) activeElement.blur();
}

/**
 * Keys go by their place (`KeyboardEvent.code`), so they work while the keyboard types Arabic, and
 * a French one's digits need no Shift. The letters in use sit alike on QWERTY and AZERTY.
 */
export function useKeys(actions: Record<string, (() => unknown) | undefined>) {
  // In a memoised component, React 19.2 would leave `useWindowEvent` with its first listener.
  const onKeyDown = useCallbackRef((event: KeyboardEvent) => {
    const code = event.code.replace('NumpadEnter', 'Enter').replace('Numpad', 'Digit');
    const action = actions[code];
    if (code === 'Escape') leave(WRITING);
    if (!action || belongsToControl(event, code)) return;
    event.preventDefault();
    // A key held down must not pass a row of students unheard.
    if (!event.repeat || code.startsWith('Arrow')) action();
  });
  useWindowEvent('keydown', onKeyDown);

  // After a click, Space and Enter mean play and send again, rather than that button once more.
  useWindowEvent('click', ({ detail }) => detail > 0 && leave('button, a, summary'));
}

export function KeyCap({ children }: { children: string }) {
  return (
    <Kbd aria-hidden dir="ltr" className={styles.cap}>
      {children}
    </Kbd>
  );
}

export function KeyLegend({ keys }: { keys: [caps: string, meaning: string][] }) {
  return (
    <dl className={styles.legend}>
      {keys.map(([caps, meaning]) => (
        <div key={caps}>
          <dt>
            <Kbd dir="ltr" className={styles.cap}>
              {caps}
            </Kbd>
          </dt>
          <dd>{meaning}</dd>
        </div>
      ))}
    </dl>
  );
}
