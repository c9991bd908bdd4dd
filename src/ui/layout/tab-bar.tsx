import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/ui/primitives/icon';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

export type Tab = { name: string; label: string; icon: IconName };

type TabBarProps = { tabs: Tab[]; activeName?: string; onSelect: (name: string) => void };

export function TabBar({ tabs, activeName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {tabs.map((tab) => {
        const isActive = tab.name === activeName;

        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(tab.name)}
            style={styles.tab}
          >
            {/* Android drops the corner radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={tab.icon} color={isActive ? 'onAccent' : 'textMuted'} />
            </View>
            <Text variant="tab" color={isActive ? 'text' : 'textMuted'} numberOfLines={1}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  activePill: { backgroundColor: colors.accent },
}));
