import type { ReactElement } from 'react';

import type { Redemption } from '@/api/rewards/queries';
import { CallButton } from '@/components/shared/call-button';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type DeliveryDetailsProps = { redemption: Redemption; canCall?: boolean };

export function DeliveryDetails({
  redemption,
  canCall = false,
}: DeliveryDetailsProps): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const name = redemption.customer_name ?? t('referrals.deletedAccount');
  const phone = redemption.customer_phone;

  return (
    <Row align="flex-start">
      <Column gap={0} fill>
        <Text variant="bodyStrong">{name}</Text>
        <Text selectable>{redemption.address}</Text>
        {phone !== null && <Text color="textMuted">{formatPhone(phone)}</Text>}
      </Column>
      {canCall && phone !== null && <CallButton name={name} phone={phone} />}
    </Row>
  );
}
