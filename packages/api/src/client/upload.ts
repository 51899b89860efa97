import { createORPCErrorFromJson, isORPCErrorJson } from '@orpc/client';
import { MEDIA_PURPOSES, uploadPath } from '../media';
import type { MediaPurpose, RefFor, UploadTarget } from '../media';
import { refusal, UnreachableError } from './failures';
import type { Session } from './session';
import { transfer, type Reply, type Transfer } from './transfer';

export type Upload<P extends MediaPurpose> = UploadTarget<P> & Transfer;

export function uploadResult<P extends MediaPurpose>({ status, text }: Reply): RefFor<P> {
  if (status === 200) return JSON.parse(text) as RefFor<P>;
  const failure: unknown = JSON.parse(text);
  throw isORPCErrorJson(failure) ? createORPCErrorFromJson(failure) : new UnreachableError();
}

/** It fails as any call does: with a refusal, or with an error after which a repeat is safe. */
export const createUpload = (serverUrl: string, session: Pick<Session, 'accessToken'>) =>
  async function upload<P extends MediaPurpose>(request: Upload<P>): Promise<RefFor<P>> {
    const { size } = request.file;
    const { maxBytes } = MEDIA_PURPOSES[request.purpose];
    // A browser would send the whole file before it read the same answer from the server.
    if (size > maxBytes) throw refusal('TOO_LARGE', { limit: maxBytes });

    const url = serverUrl + uploadPath(request, size);
    const token = await session.accessToken();
    let reply = await transfer(url, token, request);
    if (reply.status === 401) {
      reply = await transfer(url, await session.accessToken(token), request);
    }
    return uploadResult(reply);
  };
