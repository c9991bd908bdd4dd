import type { LocalFile } from '@/api/device/local-file';
import { readData } from '@/api/http/client';
import {
  buildInstallationQuery,
  type Installation,
  installationKeys,
} from '@/api/installations/queries';
import { uploadMedia } from '@/api/media/upload';
import { updateCachedLists } from '@/api/paged-list';
import type { components } from '@/api/schema';
import { type Account, useAccount } from '@/api/session/account';
import { ticketKeys } from '@/api/tickets/queries';

import { customerKeys } from './customers';

type Schemas = components['schemas'];

type DocumentUpload = {
  /** Repeating an upload with the same ID adds the document once. */
  id: string;
  title: string;
  file: LocalFile;
  onProgress: (fraction: number) => void;
};

type InstallationEditor = {
  createInstallation(fields: Schemas['InstallationUpdate'], customerId: string): Promise<void>;
  updateInstallation(fields: Schemas['InstallationUpdate']): Promise<void>;
  addDocument(upload: DocumentUpload): Promise<void>;
  removeDocument(documentId: string): Promise<void>;
};

/** Puts the server's answer to a write into the detail query and the customer's list. */
async function cacheInstallation(
  { client, queryClient }: Account,
  installation: Installation,
): Promise<void> {
  const { queryKey } = buildInstallationQuery(client, installation.id);

  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, installation);

  await updateCachedLists(
    queryClient,
    installationKeys.lists,
    installation.id,
    ([, , customerId]) => (customerId === installation.customer_id ? installation : null),
  );

  // Customers and tickets show the installation's address.
  void queryClient.invalidateQueries({ queryKey: customerKeys.all });
  void queryClient.invalidateQueries({ queryKey: ticketKeys.all });
}

/** The writes to the installation with `id`, which need not exist yet. Each needs a connection. */
export function useInstallationEditor(id: string): InstallationEditor {
  const account = useAccount();
  const { client } = account;
  const path = { installation_id: id };

  async function sendWrite(
    request: Promise<{ data?: Installation; response: Response }>,
  ): Promise<void> {
    await cacheInstallation(account, await readData(request));
  }

  return {
    createInstallation: (fields, customerId) =>
      sendWrite(
        client.POST('/staff/installations', { body: { ...fields, id, customer_id: customerId } }),
      ),

    updateInstallation: (body) =>
      sendWrite(client.PUT('/staff/installations/{installation_id}', { params: { path }, body })),

    async addDocument({ id: documentId, title, file, onProgress }) {
      const { file_key } = await uploadMedia(account, {
        file,
        purpose: 'document',
        uploadId: documentId,
        onProgress,
      });

      await sendWrite(
        client.POST('/staff/installations/{installation_id}/documents', {
          params: { path },
          body: { id: documentId, title, file_key },
        }),
      );
    },

    removeDocument: (documentId) =>
      sendWrite(
        client.DELETE('/staff/installations/{installation_id}/documents/{document_id}', {
          params: { path: { ...path, document_id: documentId } },
        }),
      ),
  };
}
