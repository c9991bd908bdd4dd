import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/ui/theme/theme';
import { radii, type ColorName } from '@/ui/theme/tokens';

import { Row } from './stack';

type ProgressSegmentsProps = { completedCount: number; totalCount: number; color?: ColorName };

/** Decorative: the text beside it states the progress. */
export function ProgressSegments({
  completedCount,
  totalCount,
  color = 'primary',
}: ProgressSegmentsProps): ReactElement {
  const colors = useColors();

  return (
    <Row aria-hidden gap={4}>
      {Array.from({ length: totalCount }, (_segment, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 5,
            borderRadius: radii.round,
            backgroundColor: index < completedCount ? colors[color] : colors.border,
          }}
        />
      ))}
    </Row>
  );
}
