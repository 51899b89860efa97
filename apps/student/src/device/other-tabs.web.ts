import { changedKeys } from './storage-channel';

/** Names each key under a store's path that another tab sets or removes. */
export function watchOtherTabs(path: string, listener: (key: string) => void): void {
  changedKeys.addEventListener('message', ({ data: key }: MessageEvent<string>) => {
    if (key.startsWith(`${path}/`)) listener(key.slice(path.length + 1));
  });
}
