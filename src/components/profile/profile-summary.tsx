import type { ReactElement } from 'react';

import type { Profile } from '@/api/profile/queries';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Avatar } from '@/ui/primitives/tile';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const isNarrow = useIsNarrow();

  return (
    <Card size="hero" color="hero" gap={10}>
      <Row gap={12} style={{ paddingBottom: 6 }}>
        <Avatar name={profile.full_name} size={54} />
        <Column gap={0} fill>
          <Text role="heading" variant={isNarrow ? 'button' : 'heading'} color="onHero">
            {profile.full_name}
          </Text>
          <Text color="onHeroMuted">{t(`profile.roles.${profile.role}`)}</Text>
        </Column>
      </Row>
      <ContactRow icon="email-outline" label={t('profile.email')} value={profile.email} />
      <ContactRow
        icon="phone-outline"
        label={t('profile.phone')}
        value={formatPhone(profile.phone)}
      />
    </Card>
  );
}

type ContactRowProps = {
  icon: IconName;
  label: string;
  value: string;
};

function ContactRow({ icon, label, value }: ContactRowProps): ReactElement {
  return (
    <Row gap={10}>
      <Icon name={icon} size={20} color="onHeroMuted" />
      <Text accessibilityHint={label} color="onHero" fill>
        {value}
      </Text>
    </Row>
  );
}
