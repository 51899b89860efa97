import { DiskFullError } from '../../device/files/disk-full';
import { findOn } from '../../offline/media/shelves';
import { downloadFile } from './download-file';
import type { Link, LinkTo } from './links';

export interface Watcher {
  signal?: AbortSignal;
  /** Gets the bytes so far of the file that is arriving. */
  onProgress?: (bytes: number) => void;
}

interface Job extends Pick<Link, 'mediaId' | 'bytes'>, Pick<Watcher, 'onProgress'> {
  controller: AbortController;
  failure?: unknown;
}

/** Fills one shelf, a file at a time, which leaves a poor network room for the screen's needs. */
export function createDownloads(shelf: string, linkTo: LinkTo) {
  const waiting = new Map<string, Job>();
  let working: Promise<void> | undefined;
  let isCancelled = false;

  async function fetchOne(job: Job) {
    if (await findOn(shelf, job.mediaId)) return;
    // Its first link may have expired while it waited.
    const link = await linkTo(job.mediaId);
    if (link) await downloadFile(shelf, link, job.controller, (bytes) => job.onProgress?.(bytes));
  }

  /** Small files go first, so that sounds and pictures don't queue behind videos. */
  async function work() {
    while (waiting.size > 0 && !isCancelled) {
      const job = [...waiting.values()].reduce((a, b) => (b.bytes < a.bytes ? b : a));
      await fetchOne(job).catch((error: unknown) => (job.failure = error));
      waiting.delete(job.mediaId);
    }
  }

  function enqueue({ mediaId, bytes }: Link, { signal, onProgress }: Watcher) {
    const job = waiting.get(mediaId) ?? { mediaId, bytes, controller: new AbortController() };
    job.onProgress ??= onProgress;
    signal?.addEventListener('abort', () => job.controller.abort());
    waiting.set(mediaId, job);
    return job;
  }

  async function missingOf(mediaIds: string[]) {
    const paths = await Promise.all(mediaIds.map((mediaId) => findOn(shelf, mediaId)));
    return mediaIds.filter((_, index) => !paths[index]);
  }

  async function finalLinkTo(mediaId: string) {
    const link = await linkTo(mediaId);
    return link?.extension === null ? linkTo(mediaId, link.url) : link;
  }

  return {
    /** Those of these files that the server has to give, and the shelf lacks. */
    async missing(mediaIds: string[]): Promise<Link[]> {
      const links = await Promise.all((await missingOf(mediaIds)).map(finalLinkTo));
      return links.filter((link) => link !== undefined);
    },

    /** True when all of them have arrived. It rejects only on a full disk. */
    async fetch(links: Link[], watcher: Watcher = {}): Promise<boolean> {
      if (links.length === 0) return true;
      const jobs = links.map((link) => enqueue(link, watcher));
      await (working ??= work().finally(() => (working = undefined)));
      if (jobs.some(({ failure }) => failure instanceof DiskFullError)) throw new DiskFullError();
      return (await missingOf(links.map(({ mediaId }) => mediaId))).length === 0;
    },

    cancel() {
      isCancelled = true;
      for (const { controller } of waiting.values()) controller.abort();
    },
  };
}

export type Downloads = ReturnType<typeof createDownloads>;
