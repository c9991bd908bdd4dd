import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type EquipmentCategory,
  type InstallationFields,
  type InstallationValues,
  listEquipmentCategories,
  MAX_EQUIPMENT_COUNT,
} from '@/core/staff/installation-form';
import { Sheet } from '@/ui/feedback/sheet';
import { FieldError } from '@/ui/forms/field';
import { Section } from '@/ui/layout/section';
import { Button } from '@/ui/primitives/button';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';

import { DeviceCard } from './device-card';

type EquipmentFieldsProps = { control: Control<InstallationValues, unknown, InstallationFields> };

export function EquipmentFields({ control }: EquipmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'equipment' });
  const { isSubmitted } = useFormState({ control });
  const type = useWatch({ control, name: 'type' });
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  function addDevice(category: EquipmentCategory): void {
    setIsChoosingCategory(false);
    append({ category, name: '', quantity: '1', serial_number: '' }, { shouldFocus: false });
  }

  return (
    <Section title={t('staff.installation.equipment')}>
      {fields.map(({ id, category }, index) => (
        <DeviceCard
          key={id}
          control={control}
          index={index}
          category={category}
          onRemove={() => remove(index)}
        />
      ))}
      {isSubmitted && fields.length === 0 && (
        <FieldError message={t('staff.installation.equipmentRequired')} />
      )}
      {fields.length < MAX_EQUIPMENT_COUNT && (
        <Button
          label={t('staff.installation.addDevice')}
          icon="plus"
          variant="secondary"
          onPress={() => setIsChoosingCategory(true)}
        />
      )}
      <Sheet
        isOpen={isChoosingCategory}
        title={t('staff.installation.addDevice')}
        onClose={() => setIsChoosingCategory(false)}
      >
        <ListCard>
          {listEquipmentCategories(type).map((category) => (
            <ListRow
              key={category}
              title={t(`quotes.category.${category}`)}
              onPress={() => addDevice(category)}
            />
          ))}
        </ListCard>
      </Sheet>
    </Section>
  );
}
