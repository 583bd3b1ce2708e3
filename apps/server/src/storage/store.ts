import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files in folders. A folder is written once, belongs to one row, and is removed whole. */
export interface MediaStore {
  write(folder: string, name: string, bytes: Buffer): Promise<void>;
  /** Null when there is no such file. */
  size(folder: string, name: string): Promise<number | null>;
  open(folder: string, name: string, range?: ByteRange): Promise<Readable>;
  remove(folder: string): Promise<void>;
  /** Every file, as `folder/name`. */
  list(): Promise<string[]>;
}
