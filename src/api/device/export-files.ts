import { Directory, File, Paths } from 'expo-file-system';

import { toSafeFileName } from './local-file';

// Files made for the share sheet. The receiving app reads them later, so they stay until sign-out.
export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function prepareExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ intermediates: true, idempotent: true });

  return new File(directory, toSafeFileName(name));
}
