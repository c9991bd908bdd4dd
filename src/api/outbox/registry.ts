import {
  contactRequestResource,
  leadResource,
  quoteStatusResource,
} from '@/api/leads/outbox-resources';
import { languageResource } from '@/api/profile/outbox-resource';
import { quoteResource } from '@/api/quotes/outbox-resource';
import {
  attachmentResource,
  messageResource,
  ticketResource,
} from '@/api/tickets/outbox-resources';

import type { OutboxResource } from './resource';

/** Every resource that is written through the outbox. */
const RESOURCES: OutboxResource[] = [
  languageResource,
  quoteResource,
  leadResource,
  contactRequestResource,
  quoteStatusResource,
  ticketResource,
  messageResource,
  attachmentResource,
];

export function getOutboxResource(name: string): OutboxResource {
  const resource = RESOURCES.find((candidate) => candidate.name === name);

  if (!resource) {
    throw new Error(`Outbox resource "${name}" is not registered`);
  }

  return resource;
}
