import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { Avatar } from '@/ui/primitives/tile';
import { Touchable } from '@/ui/primitives/touchable';

export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Touchable aria-label={t('shell.profile')} onPress={() => router.navigate('/profile')}>
      <Avatar name={profile.full_name} />
    </Touchable>
  );
}
