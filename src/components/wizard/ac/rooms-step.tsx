import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddRoomButton } from '@/components/wizard/rooms/add-room-button';
import { RoomCard } from '@/components/wizard/rooms/room-card';
import { suggestRoomName } from '@/components/wizard/rooms/room-names';
import type { AcStepProps } from '@/components/wizard/wizard-definition';
import { AC_ROOM_COUNT } from '@/core/limits';
import { FormSegments } from '@/ui/forms/form-fields';
import { PageTitle } from '@/ui/layout/page-title';
import { Column } from '@/ui/primitives/stack';

export function AcRoomsStep({ form: { control, getValues } }: AcStepProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'rooms' });

  function addRoom(): void {
    append(
      { name: suggestRoomName(getValues('rooms'), t), area_m2: '', is_sunny: false },
      { focusName: `rooms.${fields.length}.area_m2` },
    );
  }

  return (
    <Column>
      <PageTitle title={t('wizard.ac.roomsTitle')} subtitle={t('wizard.ac.roomsSubtitle')} />
      {fields.map(({ id }, index) => (
        <RoomCard
          key={id}
          control={control}
          roomNumber={index + 1}
          nameField={`rooms.${index}.name`}
          areaField={`rooms.${index}.area_m2`}
          choice={
            <FormSegments
              control={control}
              name={`rooms.${index}.is_sunny`}
              accessibilityLabel={t('wizard.ac.sunExposure')}
              options={[
                { value: false, label: t('wizard.ac.shaded') },
                { value: true, label: t('wizard.ac.sunny') },
              ]}
            />
          }
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <AddRoomButton
        isAtLimit={fields.length >= AC_ROOM_COUNT.max}
        limitMessage={t('wizard.ac.roomLimit', { max: AC_ROOM_COUNT.max })}
        onAdd={addRoom}
      />
    </Column>
  );
}
