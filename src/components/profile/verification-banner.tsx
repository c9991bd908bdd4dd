import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResendVerification } from '@/api/profile/hooks';
import { useErrorToast } from '@/components/shared/use-error-toast';
import { Banner } from '@/ui/feedback/banner';
import { useShowToast } from '@/ui/feedback/toast';

export function VerificationBanner(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useResendVerification();
  const showToast = useShowToast();
  const showError = useErrorToast();

  function resendLink(): void {
    if (!isPending) {
      mutate(undefined, {
        onSuccess: () => showToast({ message: t('profile.verification.resent') }),
        onError: showError,
      });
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
