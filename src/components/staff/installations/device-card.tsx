import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  EquipmentCategory,
  InstallationFields,
  InstallationValues,
} from '@/core/staff/installation-form';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { Card } from '@/ui/primitives/card';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { useIsLargeText } from '@/ui/theme/use-is-large-text';

type DeviceCardProps = {
  control: Control<InstallationValues, unknown, InstallationFields>;
  index: number;
  category: EquipmentCategory;
  onRemove: () => void;
};

export function DeviceCard({ control, index, category, onRemove }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const minWidth = isLargeText ? '100%' : 0;
  const number = index + 1;

  return (
    <Column role="group" aria-label={t('staff.installation.device', { number })}>
      <Card gap={8}>
        <Row style={{ marginTop: -8, marginRight: -8 }}>
          <Text variant="button" fill>
            {t(`quotes.category.${category}`)}
          </Text>
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={t('staff.installation.removeDevice', { number })}
            onPress={onRemove}
          />
        </Row>
        <FormTextField
          control={control}
          name={`equipment.${index}.name`}
          label={t('staff.installation.deviceName')}
          isRequired
          autoCorrect={false}
          returnKeyType="done"
        />
        <Row align="flex-start" wrap={isLargeText}>
          <Column style={{ flex: 5, minWidth }}>
            <FormTextField
              {...inputPresets.code}
              control={control}
              name={`equipment.${index}.serial_number`}
              label={t('staff.installation.serialNumber')}
              returnKeyType="done"
            />
          </Column>
          <Column style={{ flex: 3, minWidth }}>
            <FormTextField
              control={control}
              name={`equipment.${index}.quantity`}
              label={t('staff.installation.quantity')}
              isRequired
              inputMode="numeric"
              selectTextOnFocus
              returnKeyType="done"
            />
          </Column>
        </Row>
      </Card>
    </Column>
  );
}
