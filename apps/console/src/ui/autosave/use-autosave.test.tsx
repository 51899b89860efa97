import { act, StrictMode, useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { beforeEach, expect, test, vi } from 'vitest';
import { versionedServer } from '../../../test/versioned-server';
import { TeacherContext, useSession } from '../../platform';
import { useAutosave } from './use-autosave';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
beforeEach(() => void vi.useFakeTimers());

const pass = (seconds) => act(() => vi.advanceTimersByTimeAsync(seconds * 1000));

function Editor({ name, server, onRender }) {
  const autosave = useAutosave({ key: name, stored: server.stored, ...server.remote });
  useEffect(() => void onRender(autosave));
  return null;
}

function openEditor(name, server, teacherId = 'maryam') {
  const root = createRoot(document.createElement('div'));
  const editor = { leave: () => act(() => root.unmount()) };
  act(() =>
    root.render(
      <StrictMode>
        <TeacherContext value={{ id: teacherId }}>
          <Editor
            name={name}
            server={server}
            onRender={(autosave) => Object.assign(editor, autosave)}
          />
        </TeacherContext>
      </StrictMode>,
    ),
  );
  return editor;
}

const asksBeforeClosing = () =>
  !window.dispatchEvent(new Event('beforeunload', { cancelable: true }));

test('leaving the editor saves at once', async ({ task }) => {
  const server = versionedServer({ title: '' });
  const editor = openEditor(task.id, server);
  act(() => editor.setValue({ title: 'Sukun' }));
  editor.leave();
  await pass(0.1);
  expect(server.stored.value).toEqual({ title: 'Sukun' });
});

test('an upload that ends after its editor has closed is added to the latest text', async ({
  task,
}) => {
  const server = versionedServer({ title: '' });
  const editor = openEditor(task.id, server);
  const { setValue } = editor;
  act(() => setValue({ title: 'Sukun' }));
  editor.leave();
  setValue((draft) => ({ ...draft, audio: 'take' }));
  await pass(3);
  expect(server.stored.value).toEqual({ title: 'Sukun', audio: 'take' });
});

test('unsaved text waits for its own teacher, and is saved when the browser is back online', async ({
  task,
}) => {
  const server = versionedServer({ title: '' }, { network: 'down' });
  const editor = openEditor(task.id, server);
  act(() => editor.setValue({ title: 'Sukun' }));
  editor.leave();
  await pass(40);
  expect(openEditor(task.id, server, 'yusuf').value).toEqual({ title: '' });
  expect(openEditor(task.id, server)).toMatchObject({
    status: 'offline',
    value: { title: 'Sukun' },
  });

  await pass(1);
  server.network = 'up';
  window.dispatchEvent(new Event('online'));
  await pass(0.1);
  expect(server.stored.value).toEqual({ title: 'Sukun' });
});

test('closing the tab asks first only while something is unsaved', async ({ task }) => {
  const editor = openEditor(task.id, versionedServer({ title: '' }));
  act(() => editor.setValue({ title: 'Sukun' }));
  expect(asksBeforeClosing()).toBe(true);
  await pass(1);
  expect(asksBeforeClosing()).toBe(false);
});

test('an unsaved edit waits for its own teacher while a colleague is signed in', async ({
  task,
}) => {
  const signIn = (id) => useSession.setState({ account: { users: [{ id }] } });
  const server = versionedServer({ title: '' });
  const editor = openEditor(task.id, server);
  act(() => editor.setValue({ title: 'Sukun' }));
  signIn('yusuf');
  editor.leave();
  await pass(30);
  expect(server.stored.value).toEqual({ title: '' });

  signIn('maryam');
  openEditor(task.id, server);
  await pass(2);
  expect(server.stored.value).toEqual({ title: 'Sukun' });
});
