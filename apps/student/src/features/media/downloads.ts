import { files } from '../../device/files';
import { findOn, placeOn, removeFrom } from '../../offline/media/shelves';
import type { Link, LinkTo } from './links';

/** The file takes its name only once it is whole. A captive portal's page has the wrong size too. */
async function download(shelf: string, link: Link | undefined, signal: AbortSignal) {
  if (!link?.extension) return;
  const { mediaId, extension, url, bytes } = link;
  const partId = `${mediaId}.part`;
  const part = placeOn(shelf, partId, extension);
  try {
    await files.download(url, part, signal);
    const isWhole = (await files.bytesIn(`${shelf}/${partId}`)) === bytes;
    if (isWhole) await files.move(part, placeOn(shelf, mediaId, extension));
  } finally {
    await removeFrom(shelf, partId);
  }
}

/** Fills one shelf, a file at a time, which leaves a poor network room for the screen's needs. */
export function createDownloads(shelf: string, linkTo: LinkTo) {
  const controller = new AbortController();
  const waiting = new Map<string, number>();
  let working: Promise<void> | undefined;

  async function fetchOne(mediaId: string) {
    if (await findOn(shelf, mediaId)) return;
    // Its first link may have expired while it waited.
    await download(shelf, await linkTo(mediaId), controller.signal);
  }

  /** Small files go first, so that sounds and pictures don't queue behind videos. */
  async function work() {
    while (waiting.size > 0 && !controller.signal.aborted) {
      const [mediaId] = [...waiting].reduce((least, next) => (next[1] < least[1] ? next : least));
      await Promise.allSettled([fetchOne(mediaId)]);
      waiting.delete(mediaId);
    }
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
    /** True when the shelf holds every one of these files that the server has to give. */
    async keep(mediaIds: string[]): Promise<boolean> {
      const found = await Promise.all((await missingOf(mediaIds)).map(finalLinkTo));
      const links = found.filter((link) => link !== undefined);
      if (links.length === 0) return true;

      for (const { mediaId, bytes } of links) waiting.set(mediaId, bytes);
      await (working ??= work().finally(() => (working = undefined)));
      return (await missingOf(links.map(({ mediaId }) => mediaId))).length === 0;
    },

    cancel: () => controller.abort(),
  };
}

export type Downloads = ReturnType<typeof createDownloads>;
