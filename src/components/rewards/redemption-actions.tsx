import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRedemptionActions } from '@/api/rewards/hooks';
import type { Redemption } from '@/api/rewards/queries';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { Button } from '@/ui/primitives/button';
import { Column, Row } from '@/ui/primitives/stack';

type Action = 'ship' | 'cancel';

type RedemptionActionsProps = { redemption: Redemption; canShip?: boolean };

/** The buttons of a pending redemption. Both actions are final, so each asks first. */
export function RedemptionActions({
  redemption,
  canShip = false,
}: RedemptionActionsProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { shipRedemption, cancelRedemption } = useRedemptionActions();
  const [actionToConfirm, setActionToConfirm] = useState<Action | null>(null);
  const actions: Action[] = canShip ? ['ship', 'cancel'] : ['cancel'];
  // Staff see many orders at once.
  const labelSuffix = canShip ? `: ${redemption.customer_name}` : '';

  async function confirmAction(action: Action): Promise<void> {
    const send = action === 'ship' ? shipRedemption : cancelRedemption;

    await runAction(() => send(redemption.id), t(`rewards.order.${action}.done`));
    setActionToConfirm(null);
  }

  return (
    <Row gap={8} wrap>
      {actions.map((action) => (
        <Column key={action} gap={0} style={{ flexGrow: 1 }}>
          <Button
            label={t(`rewards.order.${action}.action`)}
            accessibilityLabel={t(`rewards.order.${action}.action`) + labelSuffix}
            variant={action === 'ship' ? 'primary' : 'secondary'}
            size="small"
            onPress={() => setActionToConfirm(action)}
          />
          <ConfirmSheet
            isOpen={actionToConfirm === action}
            title={t(`rewards.order.${action}.title`)}
            message={t(`rewards.order.${action}.message`, {
              points: t('rewards.points', { count: redemption.points }),
            })}
            confirmLabel={t(`rewards.order.${action}.action`)}
            cancelLabel={t(`rewards.order.${action}.dismiss`)}
            isDestructive={action === 'cancel'}
            onConfirm={() => confirmAction(action)}
            onClose={() => setActionToConfirm(null)}
          />
        </Column>
      ))}
    </Row>
  );
}
