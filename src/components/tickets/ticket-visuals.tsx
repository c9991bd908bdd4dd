import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketCategory, TicketStatus } from '@/core/tickets/types';
import { Badge } from '@/ui/primitives/badge';
import type { IconName } from '@/ui/primitives/icon';
import type { Tone } from '@/ui/theme/tokens';

export const CATEGORY_VISUALS: Record<TicketCategory, { icon: IconName; tone: Tone }> = {
  no_heat: { icon: 'radiator-off', tone: 'danger' },
  leak: { icon: 'water-outline', tone: 'danger' },
  error_code: { icon: 'alert-outline', tone: 'warning' },
  noise: { icon: 'volume-high', tone: 'neutral' },
  other: { icon: 'help-circle-outline', tone: 'neutral' },
};

const STATUS_TONES: Record<TicketStatus, Tone> = {
  new: 'danger',
  assigned: 'warning',
  scheduled: 'info',
  in_progress: 'success',
  resolved: 'success',
  closed: 'neutral',
};

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge tone={STATUS_TONES[status]} label={t(`tickets.statuses.${status}`)} />;
}
