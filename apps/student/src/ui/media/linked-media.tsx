import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactNode } from 'react';
import type { RecordedFile } from '../../device/audio/recording';
import { MediaProvider, type MediaSource } from './media-source';

type Links = Record<string, string>;

const linkedSource = (links: Links, takes: Map<string, RecordedFile>): MediaSource => ({
  locate(mediaId) {
    const address = takes.get(mediaId)?.address ?? links[mediaId];
    return address ? Promise.resolve(address) : Promise.reject(new Error('The file has no link.'));
  },
  keepTake(file, mediaId = randomUUID()) {
    takes.get(mediaId)?.discard();
    takes.set(mediaId, file);
    return Promise.resolve(mediaId);
  },
  dropTake(mediaId) {
    takes.get(mediaId)?.discard();
    takes.delete(mediaId);
    return Promise.resolve();
  },
});

/** Media for the console's preview, which is handed its links and stores nothing. */
export function LinkedMedia({ links, children }: { links: Links; children: ReactNode }) {
  const [takes] = useState(() => new Map<string, RecordedFile>());
  const source = useMemo(() => linkedSource(links, takes), [links, takes]);
  return <MediaProvider value={source}>{children}</MediaProvider>;
}
