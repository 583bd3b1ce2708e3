/** A file on this device: a `file:` address on a phone, a `blob:` address in a browser. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface RemoteFile {
  url: string;
  name: string;
  /** Lets a picture that has been viewed be saved offline. */
  cacheKey?: string;
}

const mimeTypes: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
};

export function mimeTypeOf(name: string): string {
  return mimeTypes[name.slice(name.lastIndexOf('.') + 1)] ?? 'application/octet-stream';
}
