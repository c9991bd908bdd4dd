import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/ui/primitives/icon-button';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { sizes, spacing } from '@/ui/theme/tokens';

/** Returns to the previous screen, or to the start when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

type NavigationHeaderProps = { title?: string; action?: ReactNode; onBack?: () => void };

/** The top bar of a pushed screen. */
export function NavigationHeader({
  title,
  action,
  onBack = navigateBack,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap={8} style={styles.header}>
      <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />
      <Text
        role={title ? 'heading' : undefined}
        variant="button"
        align="center"
        numberOfLines={2}
        fill
      >
        {title}
      </Text>
      <Row gap={8} justify="flex-end" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: 8 },
  action: { minWidth: sizes.touchTarget },
});
