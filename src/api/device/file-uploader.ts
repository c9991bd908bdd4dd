import { File, UploadType } from 'expo-file-system';

import type { LocalFile } from './local-file';

export const UPLOAD_FILE_FIELD = 'file';

export type UploadRequest = {
  url: string;
  /** The part's file name is the name on disk, so send a name that matters in `fields`. */
  file: LocalFile;
  fields: Record<string, string>;
  headers: Record<string, string>;
  /** iOS goes on while the app is suspended, and waits for a connection instead of failing. */
  continuesInBackground?: boolean;
  /** Receives the share sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export type FileUploader = {
  /** Sends a multipart POST. Like `fetch`, resolves for any status and rejects for no response. */
  uploadFile(request: UploadRequest): Promise<Response>;
};

export const expoFileUploader: FileUploader = {
  async uploadFile({ url, file, fields, headers, continuesInBackground, onProgress, signal }) {
    const result = await new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: UPLOAD_FILE_FIELD,
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      sessionType: continuesInBackground ? 'background' : 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0);
      },
    });

    return new Response(result.body, { status: result.status, headers: result.headers });
  },
};
