import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/primitives/icon';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

import { playSuccessHaptic } from './haptics';

type Toast = {
  message: string;
  /** `success`, the default, also gives a light haptic. */
  kind?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
};

export const TOAST_DURATION_MS = 5000;

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

const ToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider ancestor.');
});

/** Returns a function that replaces the current toast, or removes it when given null. */
export function useShowToast(): (toast: Toast | null) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;

    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind !== 'error') playSuccessHaptic();

    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  const { message, kind, action } = toast;

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Icon name={kind === 'error' ? 'alert-circle-outline' : 'check'} color="background" />
      <Text variant="label" color="background" fill style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="background" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  message: { paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
