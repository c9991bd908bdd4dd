import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResendVerification } from '@/api/profile/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import { Banner } from '@/ui/feedback/banner';

export function VerificationBanner(): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useResendVerification();
  const runAction = useRunAction();

  function resendLink(): void {
    if (!isPending) {
      void runAction(mutateAsync, t('profile.verification.resent'));
    }
  }

  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      title={t('profile.verification.title')}
      message={t('profile.verification.message')}
      action={{ label: t('profile.verification.resend'), onPress: resendLink }}
    />
  );
}
