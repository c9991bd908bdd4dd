import type { ReactElement } from 'react';

import type { ChipOption } from '@/ui/primitives/chip';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii, sizes } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/use-is-large-text';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment by its label, for labels that do not fit equal widths. */
  isProportional?: boolean;
};

/** A few short options side by side. Unlike chips, it also reads well inside a card. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isProportional = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isWrapping = isProportional || isLargeText;

  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      gap={0}
      align="stretch"
      wrap={isWrapping}
      style={[styles.track, isWrapping && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isWrapping ? styles.wrappingSegment : styles.equalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  equalSegment: { flex: 1 },
  wrappingTrack: { borderRadius: radii.hero },
  wrappingSegment: { flexGrow: 1, flexShrink: 1 },
  selectedSegment: { backgroundColor: colors.primary },
}));
