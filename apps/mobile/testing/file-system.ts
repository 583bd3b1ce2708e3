/** Stands in for expo-file-system, and refuses what the real one refuses. */
export const disk = new Map<string, Uint8Array | string>();
const folders = new Set(['file:///cache', 'file:///documents']);

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

function put(uri: string, content) {
  if (disk.has(uri)) throw new Error('Destination already exists');
  if (!folders.has(parentOf(uri))) throw new Error('No such directory');
  disk.set(uri, content);
}

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error('No such directory');
    for (const uri of [...disk.keys()]) if (uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class File {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  open() {
    const bytes = disk.get(this.uri);
    return { readBytes: (length: number) => bytes.slice(0, length), close() {} };
  }
  copy(destination: File) {
    if (!this.exists) throw new Error('No such file');
    put(destination.uri, disk.get(this.uri));
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('No such file');
  }
  static downloadFileAsync = jest.fn(async (url: string, destination: File) => {
    put(destination.uri, `download of ${url}`);
    return destination;
  });
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
