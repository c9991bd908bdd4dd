import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '@/ui/theme/theme';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

export type ChipOption<Value> = { value: Value; label: string };

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {role === 'checkbox' && isSelected && <Icon name="check" size={16} color="onPrimary" />}
      <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type ChipGroupProps<Value> = {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `scroll` is one line that runs under the screen gutters; `wrap` shows every option. */
  layout?: 'scroll' | 'wrap';
};

export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap={8} wrap={layout === 'wrap'}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  if (layout === 'wrap') return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { paddingHorizontal: spacing.gutter },
}));
