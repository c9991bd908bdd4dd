import type { ReactElement } from 'react';

import type { NextReferralStatus, ReferralStatus, StaffReferral } from '@/api/referrals/hooks';
import { CallButton } from '@/components/shared/call-button';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

// The usual next step comes first.
const NEXT_STATUSES: Record<ReferralStatus, NextReferralStatus[]> = {
  submitted: ['contacted', 'contracted', 'rejected'],
  contacted: ['contracted', 'rejected'],
  contracted: [],
  rejected: ['contacted'],
};

type StaffReferralCardProps = {
  referral: StaffReferral;
  onSelectStatus: (status: NextReferralStatus) => unknown;
};

export function StaffReferralCard({
  referral,
  onSelectStatus,
}: StaffReferralCardProps): ReactElement {
  const { t, formatElapsed, formatPhone } = useLocalizer();
  const name = referral.friend_name ?? t('referrals.deletedAccount');
  const referrerName = referral.referrer_name ?? t('referrals.deletedAccount');
  const nextStatuses = NEXT_STATUSES[referral.status];
  const isRejected = referral.status === 'rejected';

  function renderAction(status: NextReferralStatus, index: number): ReactElement {
    const label = t(`referrals.staff.action.${isRejected ? 'restore' : status}`);

    return (
      <Column key={status} style={{ flexGrow: 1 }}>
        <Button
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          variant={index === 0 && !isRejected ? 'primary' : 'secondary'}
          size="small"
          onPress={() => onSelectStatus(status)}
        />
      </Column>
    );
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column gap={0} fill>
          <Text variant="bodyStrong">{name}</Text>
          {referral.friend_phone !== null && <Text>{formatPhone(referral.friend_phone)}</Text>}
          <Text variant="caption" color="textMuted">
            {t('referrals.staff.referredBy', { name: referrerName })}
            {` · ${formatElapsed(referral.created_at)}`}
          </Text>
        </Column>
        {referral.friend_phone !== null && <CallButton name={name} phone={referral.friend_phone} />}
      </Row>
      {nextStatuses.length > 0 && (
        <Row gap={8} wrap>
          {nextStatuses.map(renderAction)}
        </Row>
      )}
    </Card>
  );
}
