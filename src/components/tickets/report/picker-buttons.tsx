import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Grid } from '@/ui/primitives/grid';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles, useColors } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

type PickerButtonProps = { icon: IconName; label: string; onPress: () => void };

function PickerButton({ icon, label, onPress }: PickerButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color="success" />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

type PickerButtonsProps = {
  isBusy: boolean;
  onTakePhoto: () => void;
  onRecordVideo: () => void;
  onOpenLibrary: () => void;
};

export function PickerButtons({
  isBusy,
  onTakePhoto,
  onRecordVideo,
  onOpenLibrary,
}: PickerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  if (isBusy) {
    return (
      <Column accessible aria-busy style={styles.button}>
        <ActivityIndicator color={colors.success} aria-hidden />
        <Text variant="captionStrong">{t('tickets.attachments.preparing')}</Text>
      </Column>
    );
  }

  return (
    <Grid columnCount={3} gap={8}>
      <PickerButton
        icon="camera-outline"
        label={t('tickets.attachments.takePhoto')}
        onPress={onTakePhoto}
      />
      <PickerButton
        icon="video-outline"
        label={t('tickets.attachments.recordVideo')}
        onPress={onRecordVideo}
      />
      <PickerButton
        icon="image-multiple-outline"
        label={t('tickets.attachments.openLibrary')}
        onPress={onOpenLibrary}
      />
    </Grid>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
