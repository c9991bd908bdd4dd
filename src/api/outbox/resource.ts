import type { QueryClient } from '@tanstack/react-query';

import type { FileStore } from '@/api/device/file-store';
import { hasErrorCode } from '@/api/http/api-error';
import type { AccessTokenSource, ApiClient } from '@/api/http/client';
import type { ApiServices } from '@/api/services';

import type { OutboxChange, OutboxItem, OutboxPriority } from './item';

/** Stored with each item, so a name never changes. */
export type ResourceName =
  | 'language'
  | 'quote'
  | 'lead'
  | 'contact_request'
  | 'quote_status'
  | 'ticket'
  | 'ticket_message'
  | 'ticket_attachment';

export type SenderContext = {
  client: ApiClient;
  queryClient: QueryClient;
  services: ApiServices;
  fileStore: FileStore;
  /** For requests that do not go through `client`, such as file uploads. */
  tokens: AccessTokenSource;
};

/**
 * How one kind of entity is written through the outbox. A sender must be safe to repeat, and puts
 * the server's row into the query cache before it resolves, so that the entity never leaves the
 * screen. `Payload` is stored as JSON and may be sent by a later release.
 */
export type OutboxResource<Payload = unknown> = {
  name: ResourceName;
  priority?: OutboxPriority;
  /** Keys, from `getEntityKey`, of the entities that the server must have first. */
  getDependencyKeys?(payload: Payload): string[];
  /** A dependency with which the entity is discarded, such as an attachment's ticket. */
  getParentKey?(payload: Payload): string;
  sendCreate?(context: SenderContext, id: string, payload: Payload): Promise<void>;
  sendUpdate?(context: SenderContext, id: string, payload: Payload): Promise<void>;
  sendDelete?(context: SenderContext, id: string): Promise<void>;
  /** Frees what a discarded payload holds, such as a local file. */
  releasePayload?(context: SenderContext, payload: Payload): Promise<void>;
};

export function buildSaveChange<Payload>(
  resource: OutboxResource<Payload>,
  action: 'create' | 'update',
  entityId: string,
  payload: Payload,
): OutboxChange {
  return {
    resource: resource.name,
    entityId,
    action,
    payload,
    dependencyKeys: resource.getDependencyKeys?.(payload) ?? [],
    parentKey: resource.getParentKey?.(payload) ?? null,
    priority: resource.priority ?? 'normal',
  };
}

export function buildDeleteChange(resource: OutboxResource, entityId: string): OutboxChange {
  return {
    resource: resource.name,
    entityId,
    action: 'delete',
    payload: null,
    dependencyKeys: [],
    parentKey: null,
    priority: resource.priority ?? 'normal',
  };
}

/** Catches the answer to a replayed create whose row has been deleted since the first attempt. */
export function ignoreDeletedError(error: unknown): void {
  if (!hasErrorCode(error, 'deleted')) {
    throw error;
  }
}

/** Calls the sender that `resource` has for the item's action. */
export async function sendResourceItem(
  context: SenderContext,
  resource: OutboxResource,
  { action, entityId, payload }: OutboxItem,
): Promise<void> {
  const senders = {
    create: resource.sendCreate,
    update: resource.sendUpdate,
    delete: resource.sendDelete,
  };
  const send = senders[action];

  if (!send) {
    throw new Error(`Outbox resource "${resource.name}" has no sender for action "${action}"`);
  }

  await send(context, entityId, payload);
}
