import { findConsoleFrame } from './console-frame.web';

const CONSOLE = 'https://school.test';

test('the preview shows only what its parent posts from the console origin', () => {
  const parent = { postMessage: jest.fn() };
  Object.assign(window, { parent, addEventListener: jest.fn() });
  const onShow = jest.fn();
  findConsoleFrame().listen(CONSOLE, onShow);

  const [, receive] = window.addEventListener.mock.lastCall;
  const showing = (state) => ({ type: 'icc:show', state });
  receive({ origin: 'https://elsewhere.test', source: parent, data: showing('another site') });
  receive({ origin: CONSOLE, source: {}, data: showing('another window') });
  receive({ origin: CONSOLE, source: parent, data: null });
  receive({ origin: CONSOLE, source: parent, data: showing('the draft') });

  expect(parent.postMessage).toHaveBeenCalledWith({ type: 'icc:ready' }, CONSOLE);
  expect(onShow.mock.calls).toEqual([['the draft']]);
});
