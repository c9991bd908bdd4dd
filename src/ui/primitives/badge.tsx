import type { ReactElement } from 'react';

import { useColors } from '@/ui/theme/theme';
import { radii, toneColors, type Tone } from '@/ui/theme/tokens';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  return (
    <Row
      gap={4}
      style={{
        backgroundColor: colors[background],
        borderRadius: radii.round,
        paddingHorizontal: 10,
        paddingVertical: 4,
      }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}
