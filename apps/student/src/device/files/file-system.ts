import type { DeviceFile } from '@icc/api';

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: { bytesWritten: number }) => void;
}

/** The app's own durable files. Paths are relative, joined by `/`, and folders are made as needed. */
export interface FileSystem {
  /** The names of the files and folders directly inside. A missing folder is empty. */
  list: (folder: string) => Promise<string[]>;
  bytesIn: (folder: string) => Promise<number>;
  freeBytes: () => Promise<number>;
  /** What a player or an image takes as its source. */
  address: (file: string) => Promise<string>;
  /** What an upload takes. */
  read: (file: string) => Promise<Blob | DeviceFile>;
  /** A failure may leave part of the file behind. */
  download: (url: string, file: string, options: DownloadOptions) => Promise<void>;
  /** Takes over what the microphone has just recorded. */
  adopt: (address: string, file: string) => Promise<void>;
  move: (from: string, to: string) => Promise<void>;
  remove: (folder: string) => Promise<void>;
}
