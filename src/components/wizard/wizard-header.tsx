import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuoteType } from '@/core/quotes/types';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { IconButton } from '@/ui/primitives/icon-button';
import { ProgressSegments } from '@/ui/primitives/progress-segments';
import { spacing } from '@/ui/theme/tokens';

type WizardHeaderProps = {
  type: QuoteType;
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
};

export function WizardHeader({
  type,
  stepIndex,
  stepCount,
  onBack,
}: WizardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const stepNumber = stepIndex + 1;

  return (
    <>
      <NavigationHeader
        title={t('wizard.title', { name: t(`quotes.type.${type}.name`), stepNumber, stepCount })}
        onBack={onBack}
        action={
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={navigateBack} />
        }
      />
      <View style={{ paddingHorizontal: spacing.gutter, paddingTop: 4, paddingBottom: 8 }}>
        <ProgressSegments completedCount={stepNumber} totalCount={stepCount} />
      </View>
    </>
  );
}
