import {
  contactRequestResource,
  leadResource,
  quoteStatusResource,
} from '@/api/leads/outbox-resources';
import { isEntityOf, type PendingEntity } from '@/api/outbox/pending-entities';
import type { EntityDescription } from '@/components/outbox/describe-entity';
import type { Localizer } from '@/ui/i18n/localizer';

/** Describes a waiting lead, contact request or status change; null for any other entity. */
export function describeSalesEntity(
  entity: PendingEntity,
  { t, formatPhone }: Localizer,
): EntityDescription | null {
  if (isEntityOf(leadResource, entity)) {
    const { id, action, payload } = entity;

    return {
      icon: 'account-outline',
      title: t(`leads.pending.${action}`),
      details: payload ? [payload.name, formatPhone(payload.phone)] : [],
      href: payload ? `/leads/${id}` : undefined,
    };
  }

  if (isEntityOf(quoteStatusResource, entity)) {
    return {
      icon: 'file-document-outline',
      title: t('sales.status.title'),
      details: entity.payload ? [t(`sales.status.${entity.payload.status}.name`)] : [],
      href: `/quotes/${entity.id}`,
    };
  }

  if (isEntityOf(contactRequestResource, entity)) {
    const notes = entity.payload?.body.notes;

    return {
      icon: 'phone-outline',
      title: t('sales.request.name'),
      details: notes ? [notes] : [],
      href: `/quotes/${entity.id}`,
    };
  }

  return null;
}
