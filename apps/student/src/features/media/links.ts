import type { Client } from '@icc/api';
import { LIMITS } from '@icc/domain';

/** A link is renewed when this much of its life is gone, so that none is handed out dying. */
const USABLE_SHARE = 0.8;

export interface Link {
  mediaId: string;
  url: string;
  bytes: number;
  /** Null until the server has converted the file. */
  extension: string | null;
  usableUntil: number;
}

/** One student's short-lived links. Those asked for at the same moment share a request. */
export function createLinks({ api, serverUrl }: Client, studentId: string) {
  const links = new Map<string, Link>();
  const requests = new Map<string, Promise<void>>();
  let gathering: { ids: string[]; done: Promise<void> } | undefined;

  async function request(ids: string[]) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (gathering?.ids === ids) gathering = undefined;
    const askedAt = Date.now();
    try {
      const reply = await api.media.mediaLinks({ ids, studentId });
      const usableUntil = askedAt + reply.expiresInSeconds * 1000 * USABLE_SHARE;
      for (const { id, path, ...file } of reply.links) {
        links.set(id, { ...file, mediaId: id, url: serverUrl + path, usableUntil });
      }
    } finally {
      for (const id of ids) requests.delete(id);
    }
  }

  function gather(mediaId: string) {
    if (!gathering || gathering.ids.length === LIMITS.mediaLinks) {
      const ids: string[] = [];
      gathering = { ids, done: request(ids) };
    }
    gathering.ids.push(mediaId);
    requests.set(mediaId, gathering.done);
    return gathering.done;
  }

  /** Undefined for a file that is gone, or that this student may not read. */
  return async function linkTo(mediaId: string, failedUrl?: string): Promise<Link | undefined> {
    const held = links.get(mediaId);
    if (held && held.url !== failedUrl && held.usableUntil > Date.now()) return held;
    links.delete(mediaId);
    await (requests.get(mediaId) ?? gather(mediaId));
    return links.get(mediaId);
  };
}

export type LinkTo = ReturnType<typeof createLinks>;
