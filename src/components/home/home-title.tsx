import type { ReactElement } from 'react';

import { useProfile } from '@/api/profile/hooks';
import { ProfileButton } from '@/components/shared/profile-button';
import { PageTitle } from '@/ui/layout/page-title';

export function HomeTitle({ eyebrow }: { eyebrow: string }): ReactElement {
  const [firstName = ''] = useProfile().full_name.split(' ');

  return <PageTitle eyebrow={eyebrow} title={firstName} action={<ProfileButton />} />;
}
