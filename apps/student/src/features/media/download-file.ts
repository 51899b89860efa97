import { files } from '../../device/files';
import { DiskFullError } from '../../device/files/disk-full';
import { placeOn, removeFrom } from '../../offline/media/shelves';
import type { Link } from './links';

/** No download takes the room that a week of answers and recordings needs. */
const RESERVED_BYTES = 50_000_000;

/** A slow download may take hours, so long as it moves. */
const STALL_MS = 45_000;

/** The file takes its name only once it is whole. A captive portal's page has the wrong size too. */
export async function downloadFile(
  shelf: string,
  { mediaId, extension, url, bytes }: Link,
  controller: AbortController,
  onProgress: (bytes: number) => void,
) {
  if (!extension) return;
  if ((await files.freeBytes()) < bytes + RESERVED_BYTES) throw new DiskFullError();

  const partId = `${mediaId}.part`;
  const part = placeOn(shelf, partId, extension);
  const abortIfStalled = () => setTimeout(() => controller.abort(), STALL_MS);
  let timer = abortIfStalled();
  try {
    await files.download(url, part, {
      signal: controller.signal,
      onProgress({ bytesWritten }) {
        clearTimeout(timer);
        timer = abortIfStalled();
        onProgress(bytesWritten);
      },
    });
    const isWhole = (await files.bytesIn(`${shelf}/${partId}`)) === bytes;
    if (isWhole) await files.move(part, placeOn(shelf, mediaId, extension));
  } finally {
    clearTimeout(timer);
    await removeFrom(shelf, partId);
  }
}
