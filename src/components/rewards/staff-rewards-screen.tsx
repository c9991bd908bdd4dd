import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/outbox/offline-banner';
import { StaffReferralList } from '@/components/referrals/staff-referral-list';
import { ProfileButton } from '@/components/shared/profile-button';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { PageTitle } from '@/ui/layout/page-title';
import { ScreenFrame } from '@/ui/layout/screen';

import { StaffRedemptionList } from './staff-redemption-list';

const SECTION_NAMES = ['referrals', 'orders'] as const;

export function StaffRewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTION_NAMES)[number]>('referrals');
  const List = section === 'referrals' ? StaffReferralList : StaffRedemptionList;

  return (
    <ScreenFrame>
      <List
        header={
          <>
            <PageTitle title={t('rewards.title')} action={<ProfileButton />} />
            <OfflineBanner />
            <SegmentedControl
              accessibilityLabel={t('rewards.title')}
              options={SECTION_NAMES.map((value) => ({
                value,
                label: t(`rewards.section.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
          </>
        }
      />
    </ScreenFrame>
  );
}
