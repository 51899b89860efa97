/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are made of letters, digits and dashes, and each is written once. */
export interface FileStore {
  /**
   * Resolves once all `bytes` of the content would survive a power cut. If the content throws, it
   * rejects with that error and keeps nothing.
   */
  put(key: string, content: AsyncIterable<Uint8Array>, bytes: number): Promise<void>;
  /** Opens nothing until it is iterated, and throws then if there is no such file. */
  read(key: string, range?: ByteRange): AsyncIterable<Uint8Array>;
  /** Deleting what isn't there succeeds. */
  delete(key: string): Promise<void>;
}
