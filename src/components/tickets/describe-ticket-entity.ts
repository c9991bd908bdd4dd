import type { TFunction } from 'i18next';

import { isEntityOf, type PendingEntity } from '@/api/outbox/pending-entities';
import {
  attachmentResource,
  messageResource,
  ticketResource,
} from '@/api/tickets/outbox-resources';
import type { EntityDescription } from '@/components/outbox/describe-entity';

/** Describes a waiting report, message or attachment. Returns null for any other entity. */
export function describeTicketEntity(
  entity: PendingEntity,
  t: TFunction,
): EntityDescription | null {
  if (isEntityOf(ticketResource, entity) && entity.payload) {
    return {
      icon: 'wrench-outline',
      title: t('tickets.outbox.report'),
      details: [t(`tickets.categories.${entity.payload.category}`)],
      href: `/tickets/${entity.id}`,
    };
  }

  if (isEntityOf(messageResource, entity) && entity.payload) {
    return {
      icon: 'message-outline',
      title: t('tickets.outbox.message'),
      details: [entity.payload.body],
      href: `/tickets/${entity.payload.ticket_id}`,
    };
  }

  if (isEntityOf(attachmentResource, entity) && entity.payload) {
    return {
      icon: 'paperclip',
      title: t('tickets.outbox.attachment'),
      details: [entity.payload.file.name],
      href: `/tickets/${entity.payload.ticket_id}`,
    };
  }

  return null;
}
