import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/api/session/auth';
import { useRunAction } from '@/components/shared/use-run-action';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Button } from '@/ui/primitives/button';

import { NoticeScreen } from './notice-screen';

type CheckMailProps = {
  email: string;
  onChangeEmail: () => void;
};

export function CheckMail({ email, onChangeEmail }: CheckMailProps): ReactElement {
  const { t } = useTranslation();
  const { requestLink } = useAuth();
  const runAction = useRunAction();

  function resendLink(): Promise<void> {
    return runAction(() => requestLink(email), t('accounts.checkMail.resent'));
  }

  return (
    <NoticeScreen
      header={<NavigationHeader />}
      icon="email-fast-outline"
      tone="success"
      title={t('accounts.checkMail.title')}
      message={t('accounts.checkMail.message', { email })}
      hint={t('accounts.checkMail.spamHint')}
    >
      <Button label={t('accounts.checkMail.resend')} variant="secondary" onPress={resendLink} />
      <Button
        label={t('accounts.checkMail.changeEmail')}
        variant="text"
        size="small"
        onPress={onChangeEmail}
      />
    </NoticeScreen>
  );
}
