import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type NextReferralStatus,
  type ReferralStatus,
  type StaffReferral,
  useSetReferralStatus,
  useStaffReferrals,
} from '@/api/referrals/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import { REFERRAL_POINTS } from '@/core/rewards/points';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { EmptyState } from '@/ui/feedback/empty-state';
import { useItemSheet } from '@/ui/feedback/use-item-sheet';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { neighboursSvg } from '@/ui/illustrations/svg/neighbours';
import { PagedList } from '@/ui/layout/paged-list';
import { ChipGroup } from '@/ui/primitives/chip';

import { StaffReferralCard } from './staff-referral-card';

const STATUSES: ReferralStatus[] = ['submitted', 'contacted', 'contracted', 'rejected'];

export function StaffReferralList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const setReferralStatus = useSetReferralStatus();
  const [filter, setFilter] = useState<ReferralStatus>('submitted');
  const contractSheet = useItemSheet<StaffReferral>();
  const referrals = useStaffReferrals(filter);

  function saveStatus(id: string, status: NextReferralStatus): Promise<void> {
    return runAction(() => setReferralStatus(id, status), t(`referrals.staff.done.${status}`));
  }

  // Only a contract is confirmed first: the other statuses can be changed again.
  async function selectStatus(referral: StaffReferral, status: NextReferralStatus): Promise<void> {
    if (status !== 'contracted') return saveStatus(referral.id, status);

    contractSheet.open(referral);
  }

  async function confirmContract(): Promise<void> {
    if (contractSheet.item) await saveStatus(contractSheet.item.id, 'contracted');
    contractSheet.close();
  }

  return (
    <>
      <PagedList
        query={referrals}
        header={
          <>
            {header}
            <ChipGroup
              accessibilityLabel={t('rewards.staff.statusFilter')}
              options={STATUSES.map((value) => ({
                value,
                label: t(`referrals.staff.filter.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(referral) => (
          <StaffReferralCard
            key={referral.id}
            referral={referral}
            onSelectStatus={(status) => selectStatus(referral, status)}
          />
        )}
        emptyState={
          <EmptyState
            picture={<IllustrationTile svg={neighboursSvg} color="pvTint" size="large" />}
            title={t('referrals.staff.emptyTitle')}
            message={t(`referrals.staff.emptyMessage.${filter}`)}
            action={{ label: t('rewards.refresh'), onPress: referrals.refresh }}
          />
        }
      />
      <ConfirmSheet
        isOpen={contractSheet.isOpen}
        title={t('referrals.staff.confirm.title')}
        message={t('referrals.staff.confirm.message', {
          friend: contractSheet.item?.friend_name ?? t('referrals.deletedAccount'),
          referrer: contractSheet.item?.referrer_name ?? t('referrals.deletedAccount'),
          points: t('rewards.points', { count: REFERRAL_POINTS }),
        })}
        confirmLabel={t('referrals.staff.confirm.action')}
        onConfirm={confirmContract}
        onClose={contractSheet.close}
      />
    </>
  );
}
