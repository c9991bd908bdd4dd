import type { LocalFile } from '@/api/device/local-file';

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);

  return response.blob();
}

export function toLocalFile(blob: Blob, name: string, mimeType: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}
