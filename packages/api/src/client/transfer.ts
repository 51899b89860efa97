import { SERVER_HEADER } from '../protocol';
import { UnreachableError } from './failures';

/** A slow upload may take hours, so long as it moves. */
const STALL_MS = 45_000;

/** "All sent" only means that the system has it, and a slow network has yet to drain that. */
const REPLY_MS = 180_000;

/** A file on a phone, which React Native streams from its `uri`. */
export interface DeviceFile {
  uri: string;
  size: number;
}

export interface Transfer {
  file: Blob | DeviceFile;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Reply {
  status: number;
  text: string;
}

interface FileForm {
  append(field: string, file: Blob | { uri: string; name: string; type: string }): void;
}

function formWith(file: Blob | DeviceFile) {
  const form: FormData & FileForm = new FormData();
  // Android refuses a part that has no type. The server goes by the content.
  const labels = { name: 'file', type: 'application/octet-stream' };
  form.append('file', 'uri' in file ? { uri: file.uri, ...labels } : file);
  return form;
}

/** One multipart request. It uses XMLHttpRequest because `fetch` reports no upload progress. */
export function transfer(url: string, accessToken: string, { file, onProgress, signal }: Transfer) {
  return new Promise<Reply>((resolve, reject) => {
    if (signal?.aborted) return reject(new UnreachableError());

    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    let timer = setTimeout(abort, STALL_MS);
    signal?.addEventListener('abort', abort);

    request.upload.addEventListener('progress', ({ loaded, total }) => {
      clearTimeout(timer);
      timer = setTimeout(abort, loaded < total ? STALL_MS : REPLY_MS);
      if (total > 0) onProgress?.(loaded / total);
    });

    request.addEventListener('loadend', () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
      if (request.getResponseHeader(SERVER_HEADER) === null) reject(new UnreachableError());
      else resolve({ status: request.status, text: request.responseText });
    });

    request.open('PUT', url);
    request.setRequestHeader('authorization', `Bearer ${accessToken}`);
    request.send(formWith(file));
  });
}
