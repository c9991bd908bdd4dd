import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import type { PickedMedia } from '@/api/device/media-picker';
import { isErrorKind } from '@/api/http/api-error';
import { readData } from '@/api/http/client';
import type { Installation } from '@/api/installations/queries';
import { useAllPendingEntities } from '@/api/outbox/hooks';
import { buildSaveChange } from '@/api/outbox/resource';
import { type PagedList, usePagedList } from '@/api/paged-list';
import { useProfile } from '@/api/profile/hooks';
import type { RecordState } from '@/api/record-state';
import type { components } from '@/api/schema';
import { type Account, useAccount } from '@/api/session/account';
import type { Report } from '@/core/tickets/report';

import {
  type AttachmentPayload,
  attachmentResource,
  messageResource,
  ticketResource,
} from './outbox-resources';
import { buildTicketListQuery, buildTicketQuery, cacheTicket, ticketKeys } from './queries';
import { mergeTicket, mergeTicketList, type TicketListItem, type TicketView } from './ticket-view';

export type StatusChange = components['schemas']['TicketStatusChange'];

type TicketResult = RecordState & {
  ticket: TicketView | null;
};

type ReportInput = Omit<Report, 'installation_id'> & {
  installation: Installation;
  files: PickedMedia[];
};

/** The user's own tickets, including the unsent ones. Open tickets come first. */
export function useTickets(): PagedList<TicketListItem> {
  const { client, outbox } = useAccount();
  const { is_email_verified } = useProfile();
  const list = usePagedList({ ...buildTicketListQuery(client), enabled: is_email_verified });
  const entities = useAllPendingEntities();
  const items = useMemo(() => mergeTicketList(list.items, entities), [list.items, entities]);

  function refreshTickets(): void {
    outbox.sendNow();
    list.refresh();
  }

  return { ...list, items, refresh: refreshTickets };
}

/** Works offline for an unsent ticket and for any ticket that was opened on this phone. */
export function useTicket(id: string): TicketResult {
  const { client, outbox, initialProfile } = useAccount();
  const entities = useAllPendingEntities();
  const isUnsent = entities.some((entity) => entity.id === id);
  const { data, error, isFetching, refetch } = useQuery({
    ...buildTicketQuery(client, id),
    enabled: !isUnsent,
  });

  const row = isErrorKind(error, 'refused') ? undefined : data;
  const ticket = useMemo(
    () => mergeTicket(id, row, entities, initialProfile.role),
    [id, row, entities, initialProfile.role],
  );

  async function refreshTicket(): Promise<void> {
    outbox.sendNow();

    if (!isUnsent) {
      await refetch();
    }
  }

  return { ticket, isLoading: !ticket && isFetching, error, refresh: refreshTicket };
}

async function enqueueReport({ fileStore, outbox }: Account, input: ReportInput): Promise<string> {
  const { documents, customer_id, ...installation } = input.installation;
  const { category, description } = input;
  const ticket = { installation_id: installation.id, category, description, installation };
  const ticketId = randomUUID();
  const attachments: AttachmentPayload[] = [];

  try {
    for (const picked of input.files) {
      attachments.push({
        ticket_id: ticketId,
        file: await fileStore.importFile(picked),
        durationSeconds: picked.kind === 'video' ? picked.durationSeconds : null,
      });
    }

    await outbox.enqueue(
      buildSaveChange(ticketResource, 'create', ticketId, ticket),
      ...attachments.map((file) =>
        buildSaveChange(attachmentResource, 'create', randomUUID(), file),
      ),
    );
  } catch (error) {
    await Promise.all(attachments.map(({ file }) => fileStore.removeFile(file)));
    throw error;
  }

  return ticketId;
}

/** Returns a function that resolves with the ticket's ID once it and its files are on disk. */
export function useSubmitReport(): (input: ReportInput) => Promise<string> {
  const account = useAccount();

  return (input) => enqueueReport(account, input);
}

/** Returns a function that resolves once the message is on disk. */
export function useSendMessage(ticketId: string): (body: string) => Promise<void> {
  const { outbox } = useAccount();

  return (body) =>
    outbox.enqueue(
      buildSaveChange(messageResource, 'create', randomUUID(), { ticket_id: ticketId, body }),
    );
}

/** A status change needs a connection, because it depends on the current status. */
export function useChangeStatus(ticketId: string): (change: StatusChange) => Promise<void> {
  const account = useAccount();

  return async (body) => {
    const params = { path: { ticket_id: ticketId } };

    try {
      const request = account.client.POST('/tickets/{ticket_id}/status', { params, body });

      await cacheTicket(account, await readData(request));
    } catch (error) {
      // The status may have changed elsewhere, or here with the answer lost.
      void account.queryClient.invalidateQueries({ queryKey: ticketKeys.all });
      throw error;
    }
  };
}
