import { isEntityOf, type PendingEntity } from '@/api/outbox/pending-entities';
import { languageResource } from '@/api/profile/outbox-resource';
import { type QuotePayload, quoteResource } from '@/api/quotes/outbox-resource';
import type { Localizer } from '@/ui/i18n/localizer';
import type { IconName } from '@/ui/primitives/icon';

interface EntityDescription {
  icon: IconName;
  title: string;
  /** What tells it apart from others of its kind. */
  details: string[];
}

function describeQuote(
  { action, payload }: PendingEntity<QuotePayload>,
  { t, formatRoundedMoney }: Localizer,
): EntityDescription {
  const isPriced = payload?.snapshot.individual_design_reason === null;
  const price = isPriced ? formatRoundedMoney(payload.snapshot.net_pln) : null;

  return {
    icon: 'file-document-outline',
    title: t(`outbox.resources.quote.${action}`),
    details: [payload?.lead_name, price].filter((text) => typeof text === 'string'),
  };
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

  return { icon: 'cloud-upload-outline', title: t('outbox.resources.unknown'), details: [] };
}
