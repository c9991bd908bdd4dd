import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { Card } from '@/ui/primitives/card';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';
import { useIsLargeText } from '@/ui/theme/use-is-large-text';

type RoomCardProps<Values extends FieldValues, Inputs> = {
  control: Control<Values, unknown, Inputs>;
  roomNumber: number;
  nameField: FieldPath<Values>;
  areaField: FieldPath<Values>;
  /** The calculator's own question about the room. */
  choice: ReactElement;
  /** Absent for the only room. */
  onRemove?: () => void;
};

export function RoomCard<Values extends FieldValues, Inputs>({
  control,
  roomNumber,
  nameField,
  areaField,
  choice,
  onRemove,
}: RoomCardProps<Values, Inputs>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const minWidth = isLargeText ? '100%' : 0;

  return (
    <Column role="group" aria-label={t('wizard.rooms.numberedRoom', { roomNumber })}>
      <Card>
        <Row align="flex-start" wrap={isLargeText}>
          <Column style={{ flex: 5, minWidth }}>
            <FormTextField
              control={control}
              name={nameField}
              label={t('wizard.rooms.name')}
              isRequired
              selectTextOnFocus
              returnKeyType="done"
            />
          </Column>
          <Column style={{ flex: 4, minWidth }}>
            <FormTextField
              control={control}
              name={areaField}
              label={t('wizard.rooms.area')}
              unit="m²"
              isRequired
              returnKeyType="done"
              {...inputPresets.decimal}
            />
          </Column>
        </Row>
        <Row gap={8}>
          <Column fill>{choice}</Column>
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t('wizard.rooms.remove', { roomNumber })}
              onPress={onRemove}
            />
          )}
        </Row>
      </Card>
    </Column>
  );
}
