import type { StoredFile } from '@/api/device/file-store';
import { readData } from '@/api/http/client';
import type { InstallationSummary } from '@/api/installations/queries';
import { getEntityKey } from '@/api/outbox/item';
import type { OutboxResource, SenderContext } from '@/api/outbox/resource';
import type { Report } from '@/core/tickets/report';

import { uploadAttachment } from './attachment-upload';
import { cacheTicket } from './queries';

/** The installation is not sent. It labels the ticket while it waits. */
export type TicketPayload = Report & { installation: InstallationSummary };

export type MessagePayload = {
  ticket_id: string;
  body: string;
};

export type AttachmentPayload = {
  ticket_id: string;
  file: StoredFile;
  /** Null for a photo. */
  durationSeconds: number | null;
};

export const ticketResource: OutboxResource<TicketPayload> = {
  name: 'ticket',

  async sendCreate(context, id, { installation_id, category, description }) {
    const body = { id, installation_id, category, description };

    await cacheTicket(context, await readData(context.client.POST('/tickets', { body })));
  },
};

function getTicketKey({ ticket_id }: { ticket_id: string }): string {
  return getEntityKey({ resource: ticketResource.name, entityId: ticket_id });
}

export const messageResource: OutboxResource<MessagePayload> = {
  name: 'ticket_message',
  getParentKey: getTicketKey,

  async sendCreate(context, id, { ticket_id, body }) {
    const request = context.client.POST('/tickets/{ticket_id}/messages', {
      params: { path: { ticket_id } },
      body: { id, body },
    });

    await cacheTicket(context, await readData(request));
  },
};

/** The local file is gone if the app stopped between removing it and leaving the outbox. */
async function confirmAttached(
  context: SenderContext,
  id: string,
  ticketId: string,
): Promise<void> {
  const params = { path: { ticket_id: ticketId } };
  const ticket = await readData(context.client.GET('/tickets/{ticket_id}', { params }));

  if (!ticket.attachments.some((attachment) => attachment.id === id)) {
    throw new Error(`The file of attachment ${id} is neither on this phone nor on the server`);
  }

  await cacheTicket(context, ticket);
}

export const attachmentResource: OutboxResource<AttachmentPayload> = {
  name: 'ticket_attachment',
  priority: 'background',
  getParentKey: getTicketKey,
  releasePayload: ({ fileStore }, { file }) => fileStore.removeFile(file),

  // Every attempt uploads first, so a key that the server has purged is never reused.
  async sendCreate(context, id, { ticket_id, file }) {
    const localFile = await context.fileStore.openFile(file);

    if (localFile === null) {
      return confirmAttached(context, id, ticket_id);
    }

    const request = context.client.POST('/tickets/{ticket_id}/attachments', {
      params: { path: { ticket_id } },
      body: { id, file_key: await uploadAttachment(context, id, localFile) },
    });

    await cacheTicket(context, await readData(request));
    await context.fileStore.removeFile(file);
  },
};
