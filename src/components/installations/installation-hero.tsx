import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InstallationSummary } from '@/api/installations/queries';
import { getWarsawDate } from '@/core/calendar';
import { getWarranty } from '@/core/warranty';
import { useLocalizer } from '@/ui/i18n/localizer';
import { useNow } from '@/ui/i18n/now';
import { HouseHero } from '@/ui/layout/house-hero';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

import { getInstallationTitle, hasEquipment } from './installation-texts';

function WarrantyBar({ installation }: { installation: InstallationSummary }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const now = useNow();
  const styles = useStyles();
  const { installed_on, warranty_until } = installation;
  const { isActive, remainingShare } = getWarranty(
    installed_on,
    warranty_until,
    getWarsawDate(now),
  );

  return (
    <Column gap={8}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.remainder, { width: `${remainingShare * 100}%` }]} />
      </View>
      <Row accessible justify="space-between" gap={4} wrap>
        <Text variant="caption" color="onHeroMuted">
          {t('service.installation.warranty')}
        </Text>
        <Text variant="captionStrong" color="onHero">
          {t(`service.installation.${isActive ? 'warrantyUntil' : 'warrantyEnded'}`, {
            date: formatDate(warranty_until),
          })}
        </Text>
      </Row>
    </Column>
  );
}

type InstallationHeroProps = { installation: InstallationSummary; eyebrow: string };

export function InstallationHero({ installation, eyebrow }: InstallationHeroProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { type, installed_on } = installation;
  const equipment = {
    hasPanels: type === 'pv' || hasEquipment(installation, 'panel'),
    hasBattery: hasEquipment(installation, 'battery'),
    hasOutdoorUnit:
      type === 'heat_pump' || type === 'ac' || hasEquipment(installation, 'heat_pump'),
  };

  return (
    <HouseHero equipment={equipment} footer={<WarrantyBar installation={installation} />}>
      <Text variant="caption" color="onHeroMuted">
        {eyebrow}
      </Text>
      <Text variant="heading" color="onHero" style={{ paddingRight: 8 }}>
        {getInstallationTitle(installation, t)}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {t('service.installation.installedOn', { date: formatDate(installed_on) })}
      </Text>
    </HouseHero>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.heroRaised },
  remainder: { height: 8, borderRadius: radii.round, backgroundColor: colors.onHeroSuccess },
}));
