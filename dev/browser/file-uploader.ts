import { type FileUploader, UPLOAD_FILE_FIELD } from '@/api/device/file-uploader';

import { readBlob } from './blobs';

function parseHeaders(request: XMLHttpRequest): Headers {
  const lines = request.getAllResponseHeaders().matchAll(/^([^:]+): (.*)$/gm);

  return new Headers(
    [...lines].map(([, name = '', value = '']): [string, string] => [name.trim(), value]),
  );
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const browserFileUploader: FileUploader = {
  async uploadFile({ url, file, fields, headers, onProgress, signal }) {
    const form = new FormData();

    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append(UPLOAD_FILE_FIELD, await readBlob(file.uri), file.name);
    signal?.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();

      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));

      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onerror = () => reject(new Error(`POST ${url} got no response`));
      request.onabort = () => reject(signal?.reason);
      request.onload = () => {
        const init = { status: request.status, headers: parseHeaders(request) };

        resolve(new Response(request.responseText, init));
      };
      signal?.addEventListener('abort', () => request.abort());

      request.send(form);
    });
  },
};
