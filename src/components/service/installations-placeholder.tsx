import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/api/catalog';
import type { PagedList } from '@/api/paged-list';
import { useProfile, useResendVerification } from '@/api/profile/hooks';
import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { useErrorMessage } from '@/components/shared/error-message';
import { useCallPhone } from '@/components/shared/use-call-phone';
import { useRunAction } from '@/components/shared/use-run-action';
import { EmptyState } from '@/ui/feedback/empty-state';
import { ErrorState } from '@/ui/feedback/error-state';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { useLocalizer } from '@/ui/i18n/localizer';
import { IconTile } from '@/ui/primitives/tile';

import { EmergencyBanner } from './emergency-banner';

const SKELETON_HEIGHTS = [196, 54, 76, 148];

function UnverifiedState({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useResendVerification();
  const runAction = useRunAction();

  return (
    <EmptyState
      picture={<IconTile icon="email-lock-outline" tone="warning" size={104} />}
      title={t('service.unverified.title')}
      message={t('service.unverified.message', { email })}
      action={{
        label: t('service.unverified.resend'),
        onPress: () => runAction(() => mutateAsync(), t('profile.verification.resent')),
      }}
    />
  );
}

function NoInstallationState({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const phone = useCatalog().data?.company?.phone;
  const callPhone = useCallPhone();

  return (
    <EmptyState
      picture={<QuoteTypePicture type="heat_pump" size="large" />}
      title={t('service.empty.title')}
      message={t('service.empty.message')}
      action={
        phone
          ? {
              label: t('service.call', { phone: formatPhone(phone) }),
              onPress: () => callPhone(phone),
            }
          : { label: t('service.empty.refresh'), onPress: onRefresh }
      }
    />
  );
}

/** Says why there is no installation to show, and what to do about it. */
export function InstallationsPlaceholder({
  installations: { isLoading, error, refresh },
}: {
  installations: PagedList<unknown>;
}): ReactElement {
  const { email, is_email_verified } = useProfile();
  const getErrorMessage = useErrorMessage();

  if (is_email_verified && isLoading) return <SkeletonList heights={SKELETON_HEIGHTS} />;
  if (is_email_verified && !error) return <NoInstallationState onRefresh={refresh} />;

  return (
    <>
      {is_email_verified ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refresh} />
      ) : (
        <UnverifiedState email={email} />
      )}
      <EmergencyBanner />
    </>
  );
}
