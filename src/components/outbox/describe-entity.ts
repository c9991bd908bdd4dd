import type { Href } from 'expo-router';

import { isEntityOf, type PendingEntity } from '@/api/outbox/pending-entities';
import { languageResource } from '@/api/profile/outbox-resource';
import { type QuotePayload, quoteResource } from '@/api/quotes/outbox-resource';
import { describeSalesEntity } from '@/components/sales/describe-sales-entity';
import { describeTicketEntity } from '@/components/tickets/describe-ticket-entity';
import type { Localizer } from '@/ui/i18n/localizer';
import type { IconName } from '@/ui/primitives/icon';

export type EntityDescription = {
  icon: IconName;
  title: string;
  /** What tells it apart from others of its kind. */
  details: string[];
  /** The screen on which it can be read and corrected. */
  href?: Href;
};

function describeQuote(
  { id, action, payload }: PendingEntity<QuotePayload>,
  { t, formatRoundedMoney }: Localizer,
): EntityDescription {
  const heading = {
    icon: 'file-document-outline',
    title: t(`outbox.resources.quote.${action}`),
  } as const;

  if (payload === null) {
    return { ...heading, details: [] };
  }

  const { snapshot, lead_name } = payload;
  const price = snapshot.individual_design_reason ? null : formatRoundedMoney(snapshot.net_pln);
  const details = [lead_name, t(`quotes.type.${snapshot.type}.name`), price];

  return { ...heading, details: details.filter((text) => text !== null), href: `/quotes/${id}` };
}

/** Says what a waiting entity is, in the user's words. Each outbox resource has a branch here. */
export function describeEntity(entity: PendingEntity, localizer: Localizer): EntityDescription {
  const { t } = localizer;

  if (isEntityOf(quoteResource, entity)) {
    return describeQuote(entity, localizer);
  }

  if (isEntityOf(languageResource, entity)) {
    return { icon: 'translate', title: t('outbox.resources.language'), details: [] };
  }

  return (
    describeSalesEntity(entity, localizer) ??
    describeTicketEntity(entity, t) ?? {
      icon: 'cloud-upload-outline',
      title: t('outbox.resources.unknown'),
      details: [],
    }
  );
}
