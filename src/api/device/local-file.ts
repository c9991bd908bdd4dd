/** A file on the device. Its `uri` can be displayed, shared or uploaded, but not persisted. */
export type LocalFile = {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
};

const UNSAFE_CHARACTERS = /[^\p{L}\p{N} .,()&+_–-]/gu;
const LAST_EXTENSION = /\.[a-z0-9]{1,5}$/i;

// File systems allow 255 bytes in a name, and a letter takes up to 4 bytes.
const MAX_STEM_LENGTH = 60;

/** Turns user-supplied text into one path segment that every file system and header accepts. */
export function toSafeFileName(name: string): string {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, '_');
  const extension = LAST_EXTENSION.exec(safeName)?.[0] ?? '';
  const stem = safeName.replace(LAST_EXTENSION, '').replace(/^[. ]+/, '');

  return ([...stem].slice(0, MAX_STEM_LENGTH).join('') || 'file') + extension;
}

export function replaceExtension(name: string, extension: string): string {
  return `${name.replace(LAST_EXTENSION, '')}.${extension}`;
}
