import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useColors } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

type ScreenFrameProps = {
  /** Stays above the content, such as a `NavigationHeader`. */
  header?: ReactNode;
  children: ReactNode;
};

/** The background and top inset of a screen whose content scrolls by itself, such as a list. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

/** The bar at the bottom of a screen that holds its main action. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View {...props} style={[styles.footer, { paddingBottom: spacing.gap + insets.bottom }]} />
  );
}

type ScreenProps = ScreenFrameProps & {
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  gap?: number;
  /** Changing it scrolls back to the top with new content. */
  contentKey?: string | number;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** A scrolling screen that keeps the focused field clear of the keyboard and the footer. */
export function Screen({
  header,
  footer,
  gap = spacing.gap,
  contentKey,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { gap, paddingBottom: spacing.gutter + (footer ? 0 : insets.bottom) },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refreshContent}
              tintColor={colors.textMuted}
            />
          )
        }
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

// Leaves the hint or error under the focused field visible.
const FOCUSED_FIELD_MARGIN = 48;

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
