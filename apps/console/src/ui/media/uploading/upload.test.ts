import { refusal, UnreachableError } from '@icc/api';
import { expect, test, vi } from 'vitest';
import { beginUpload } from './upload';

vi.mock('./convert', () => ({ convert: async () => new Blob(['converted']) }));

const REF = { mediaId: 'sound-1', durationMs: 1_000 };

const asksBeforeLeaving = () =>
  !window.dispatchEvent(new Event('beforeunload', { cancelable: true }));

/** Begins an upload whose tries fail with these errors, and then succeed. */
function begin(...errors) {
  const send = vi.fn(async () => (errors.length > 0 ? Promise.reject(errors.shift()) : REF));
  const onUploaded = vi.fn();
  const upload = beginUpload({ upload: send }, 'lessonAudio', new Blob(['sound']), onUploaded);
  const reaches = (phase) => expect.poll(() => upload.state.getState().phase).toBe(phase);
  return { upload, onUploaded, reaches, tries: () => send.mock.calls.map(([request]) => request) };
}

test('a failed upload guards the tab, and goes again under its id when the network returns', async () => {
  const { onUploaded, reaches, tries } = begin(new UnreachableError());
  await reaches('failed');
  expect(asksBeforeLeaving()).toBe(true);

  window.dispatchEvent(new Event('online'));
  await reaches('ended');
  expect(onUploaded).toHaveBeenCalledExactlyOnceWith(REF);
  expect(tries()[1].id).toBe(tries()[0].id);
  expect(asksBeforeLeaving()).toBe(false);
});

test('a file that the server cannot read is converted and sent again', async () => {
  const { reaches, tries } = begin(refusal('UNSUPPORTED_FILE'));
  await reaches('ended');

  expect(await Promise.all(tries().map(({ file }) => file.text()))).toEqual(['sound', 'converted']);
});

test('a file that is refused even when converted offers no retry', async () => {
  const { upload, reaches } = begin(refusal('UNSUPPORTED_FILE'), refusal('UNSUPPORTED_FILE'));
  await reaches('failed');

  expect(upload.state.getState().canRetry).toBe(false);
  expect(asksBeforeLeaving()).toBe(false);
});

test('a reply that arrives after cancelling changes nothing', async () => {
  const { upload, onUploaded, tries } = begin();
  upload.cancel();
  await new Promise((resolve) => setTimeout(resolve));

  expect(tries()[0].signal.aborted).toBe(true);
  expect(onUploaded).not.toHaveBeenCalled();
});
