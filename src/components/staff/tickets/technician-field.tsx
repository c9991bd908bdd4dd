import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecentTechnicians } from '@/api/staff/recent-technicians';
import type { StatusFields, StatusValues } from '@/core/staff/status-form';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { ChipGroup } from '@/ui/primitives/chip';
import { Column } from '@/ui/primitives/stack';

type TechnicianFieldProps = { control: Control<StatusValues, unknown, StatusFields> };

export function TechnicianField({ control }: TechnicianFieldProps): ReactElement {
  const { t } = useTranslation();
  const { technicianNames } = useRecentTechnicians();
  const { field } = useController({ control, name: 'technician_name' });

  return (
    <Column gap={8}>
      <FormTextField
        {...inputPresets.name}
        autoComplete="off"
        control={control}
        name="technician_name"
        label={t('staff.status.technician')}
        returnKeyType="done"
      />
      {technicianNames.length > 0 && (
        <ChipGroup
          accessibilityLabel={t('staff.status.recentTechnicians')}
          options={technicianNames.map((name) => ({ value: name, label: name }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
