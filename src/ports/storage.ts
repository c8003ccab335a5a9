/** A key and its new text. Null removes the key. */
export type StorageEntry = readonly [key: string, value: string | null];

export interface Storage {
  keys(prefix: string): Promise<string[]>;
  /** In the order asked for, with null for a missing key. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Resolves once on disk. Calls take effect in order, and removals never before the rest. */
  write(entries: readonly StorageEntry[]): Promise<void>;
}

/** One small value, kept as safely as the device can. */
export interface Secret {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
}
