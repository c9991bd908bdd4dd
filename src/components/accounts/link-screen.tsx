import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode } from '@/api/http/api-error';
import { type LinkSignInResult, useAuth } from '@/api/session/auth';
import { useSession } from '@/api/session/session-provider';
import { useErrorMessage } from '@/components/shared/error-message';
import { ScreenFrame } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { useColors } from '@/ui/theme/theme';

import { NoticeScreen } from './notice-screen';

type Outcome = { result: LinkSignInResult } | { error: unknown };

function navigateToStart(): void {
  router.dismissTo('/');
}

/** Opened by the link in a sign-in or verification mail, signed in or not. */
export function LinkScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <LinkAttempt
      key={`${token} ${attemptCount}`}
      token={token}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function LinkAttempt({ token, onRetry }: { token: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { signInWithLink } = useAuth();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    signInWithLink(token).then(
      (result) => setOutcome({ result }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [signInWithLink, token]);

  if (outcome === null) {
    return (
      <ScreenFrame>
        <Column align="center" justify="center" fill>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <Text color="textMuted">{t('accounts.link.loading')}</Text>
        </Column>
      </ScreenFrame>
    );
  }

  return 'result' in outcome ? (
    <LinkSuccess result={outcome.result} />
  ) : (
    <LinkFailure error={outcome.error} onRetry={onRetry} />
  );
}

function LinkSuccess({ result }: { result: LinkSignInResult }): ReactElement {
  const { t } = useTranslation();
  const { email } = result.profile;

  function openNewPassword(): void {
    router.replace({ pathname: '/profile/password', params: { via: 'link' } });
  }

  if (result.is_new_password_required) {
    return (
      <NoticeScreen
        icon="shield-check-outline"
        tone="success"
        title={t('accounts.link.verifiedTitle')}
        message={t('accounts.link.passwordRequiredMessage', { email })}
      >
        <Button label={t('accounts.link.setPassword')} onPress={openNewPassword} />
      </NoticeScreen>
    );
  }

  if (result.is_first_verification) {
    return (
      <NoticeScreen
        icon="email-check-outline"
        tone="success"
        title={t('accounts.link.verifiedTitle')}
        message={t('accounts.link.verifiedMessage', { email })}
      >
        <Button label={t('accounts.link.continue')} onPress={navigateToStart} />
      </NoticeScreen>
    );
  }

  return (
    <NoticeScreen
      icon="check"
      tone="success"
      title={t('accounts.link.signedInTitle')}
      message={t('accounts.link.signedInMessage', { email })}
    >
      <Button label={t('accounts.link.continue')} onPress={navigateToStart} />
      <Button
        label={t('accounts.link.setPassword')}
        variant="secondary"
        onPress={openNewPassword}
      />
    </NoticeScreen>
  );
}

function LinkFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isSignedOut = useSession().status === 'signed_out';
  const leaveButton = (
    <Button label={t('accounts.link.leave')} variant="secondary" onPress={navigateToStart} />
  );

  if (hasErrorCode(error, 'invalid_link', 'validation_failed')) {
    return (
      <NoticeScreen
        icon="link-variant-off"
        tone="warning"
        title={t('accounts.link.invalidTitle')}
        message={t('accounts.link.invalidMessage')}
      >
        {isSignedOut && (
          <Button
            label={t('accounts.link.requestNew')}
            onPress={() => router.replace('/request-link')}
          />
        )}
        {leaveButton}
      </NoticeScreen>
    );
  }

  return (
    <NoticeScreen
      icon="cloud-off-outline"
      tone="warning"
      title={t('accounts.link.failedTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {leaveButton}
    </NoticeScreen>
  );
}
