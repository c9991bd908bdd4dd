import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useUpdateProfile } from '@/api/profile/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import { SwitchRow } from '@/ui/forms/switch-row';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('profile.notifications.title')}>
      <ListCard>
        <NotificationSwitch channel="push" />
        <NotificationSwitch channel="email" />
      </ListCard>
    </Section>
  );
}

function NotificationSwitch({ channel }: { channel: 'push' | 'email' }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { mutateAsync, isPending, variables } = useUpdateProfile();
  const runAction = useRunAction();
  const name = `${channel}_notifications_enabled` as const;
  const requestedValue = isPending ? variables[name] : null;

  return (
    <SwitchRow
      label={t(`profile.notifications.${channel}.label`)}
      description={t(`profile.notifications.${channel}.description`)}
      value={requestedValue ?? profile[name]}
      onChange={(isEnabled) => runAction(() => mutateAsync({ [name]: isEnabled }))}
    />
  );
}
