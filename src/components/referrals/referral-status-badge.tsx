import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReferralStatus } from '@/api/referrals/hooks';
import { Badge } from '@/ui/primitives/badge';
import type { Tone } from '@/ui/theme/tokens';

const STATUS_TONES: Record<ReferralStatus, Tone> = {
  submitted: 'warning',
  contacted: 'info',
  contracted: 'success',
  rejected: 'neutral',
};

export function ReferralStatusBadge({ status }: { status: ReferralStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`referrals.status.${status}`)} tone={STATUS_TONES[status]} />;
}
