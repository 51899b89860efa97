import { randomUUID } from 'node:crypto';
import { uploadPath, uploadResult } from '@icc/api';
import type { Client, MediaPurpose, UploadTarget } from '@icc/api';

/** `client.upload` for Node, which has no XMLHttpRequest. */
export async function uploadFile<P extends MediaPurpose>(
  { serverUrl, session }: Client,
  purpose: P,
  file: Blob,
  target: Partial<UploadTarget<P>> = {},
) {
  const body = new FormData();
  body.append('file', file);
  const path = uploadPath({ id: randomUUID(), purpose, ...target }, file.size);
  const headers = { authorization: `Bearer ${await session.accessToken()}` };
  const response = await fetch(serverUrl + path, { method: 'PUT', headers, body });
  return uploadResult<P>({ status: response.status, text: await response.text() });
}
