import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeads } from '@/api/leads/hooks';
import { Banner } from '@/ui/feedback/banner';

type DuplicatePhoneBannerProps = { phone: string; editedLeadId?: string };

/** Warns when another of the user's leads has the nine-digit `phone`. Works offline. */
export function DuplicatePhoneBanner({
  phone,
  editedLeadId,
}: DuplicatePhoneBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { items } = useLeads({ search: phone });

  const duplicate = items.find((lead) => lead.phone === phone && lead.id !== editedLeadId);
  if (!duplicate) return null;

  return <Banner tone="warning" message={t('leads.duplicatePhone', { name: duplicate.name })} />;
}
