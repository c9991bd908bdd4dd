import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { OutboxRow } from '@/components/outbox/outbox-row';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

import { NotificationsSection } from './notifications-section';
import { PreferenceSections } from './preference-sections';
import { PrivacySection } from './privacy-section';
import { ProfileSummary } from './profile-summary';
import { SignOutButton } from './sign-out-button';
import { VerificationBanner } from './verification-banner';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Screen header={<NavigationHeader title={t('profile.title')} />}>
      <ProfileSummary profile={profile} />
      {!profile.is_email_verified && <VerificationBanner />}
      <Section title={t('profile.account')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon="account-edit-outline" />}
            title={t('profile.details.title')}
            onPress={() => router.navigate('/profile/details')}
          />
          <ListRow
            leading={<IconTile icon="lock-outline" />}
            title={t(profile.has_password ? 'profile.password.change' : 'profile.password.set')}
            onPress={() => router.navigate('/profile/password')}
          />
          <OutboxRow />
        </ListCard>
      </Section>
      {profile.role === 'customer' && <NotificationsSection />}
      <PreferenceSections />
      <PrivacySection />
      <SignOutButton />
    </Screen>
  );
}
