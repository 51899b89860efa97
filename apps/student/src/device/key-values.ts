/** Durable text by key. A write has reached the disk when its promise resolves. */
export interface KeyValues {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** From `first` up to, but not including, `end`. */
  keysBetween(first: string, end: string): Promise<string[]>;
  /** Names each key that another tab sets or removes. A phone runs one copy of the app. */
  watch?(listener: (key: string) => void): void;
}
