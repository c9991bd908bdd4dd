import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IndividualDesignNotice } from '@/components/wizard/individual-design-notice';
import { AddRoomButton } from '@/components/wizard/rooms/add-room-button';
import { RoomCard } from '@/components/wizard/rooms/room-card';
import { suggestRoomName } from '@/components/wizard/rooms/room-names';
import type { HeatingStepProps } from '@/components/wizard/wizard-definition';
import { HEATING_ROOM_COUNT } from '@/core/limits';
import { FormSegments } from '@/ui/forms/form-fields';
import { PageTitle } from '@/ui/layout/page-title';
import { Column } from '@/ui/primitives/stack';

export function HeatingRoomsStep({ form, snapshot }: HeatingStepProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rooms' });

  function addRoom(): void {
    const rooms = form.getValues('rooms');
    const emitter = rooms.at(-1)?.emitter ?? 'underfloor';

    append(
      { name: suggestRoomName(rooms, t), area_m2: '', emitter },
      { focusName: `rooms.${fields.length}.area_m2` },
    );
  }

  return (
    <Column>
      <PageTitle
        title={t('wizard.heating.roomsTitle')}
        subtitle={t('wizard.heating.roomsSubtitle')}
      />
      {fields.map(({ id }, index) => (
        <RoomCard
          key={id}
          control={form.control}
          roomNumber={index + 1}
          nameField={`rooms.${index}.name`}
          areaField={`rooms.${index}.area_m2`}
          choice={
            <FormSegments
              control={form.control}
              name={`rooms.${index}.emitter`}
              accessibilityLabel={t('wizard.heating.emitter')}
              options={[
                { value: 'underfloor', label: t('quotes.emitter.underfloor') },
                { value: 'radiators', label: t('quotes.emitter.radiators') },
              ]}
            />
          }
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <IndividualDesignNotice snapshot={snapshot} />
      <AddRoomButton
        isAtLimit={fields.length >= HEATING_ROOM_COUNT.max}
        limitMessage={t('wizard.heating.roomLimit', { max: HEATING_ROOM_COUNT.max })}
        onAdd={addRoom}
      />
    </Column>
  );
}
