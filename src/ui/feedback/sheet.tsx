import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/ui/layout/use-android-back';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii, spacing } from '@/ui/theme/tokens';

import { useHideScreenFromTalkBack } from './sheet-provider';
import { useShowToast } from './toast';

type SheetProps = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

/** For choices and confirmations. Anything that needs the keyboard gets a screen instead. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented leaves it unable to present again.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;

    isPresentedRef.current = isOpen;
    if (isOpen) {
      // A toast would cover the sheet's buttons.
      showToast(null);
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen, showToast]);

  // A notification or a link can open another screen, which would appear under the sheet.
  const handleBlur = useEffectEvent(() => {
    if (isOpen) onClose();
  });

  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  useAndroidBack(isOpen, onClose);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;

    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.gutter}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: spacing.gutter + insets.bottom }]}
        >
          <Column style={styles.handle} />
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** VoiceOver skips only the siblings of a modal view, and this one is the navigator's sibling. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();

  useHideScreenFromTalkBack();

  return (
    <View accessibilityViewIsModal collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

const useStyles = createStyles((colors) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheet: {
    overflow: 'hidden',
    // In the dark theme the sheet is as dark as its backdrop.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: 10 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.chartNeutral,
  },
}));
