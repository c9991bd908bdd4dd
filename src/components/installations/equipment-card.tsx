import type { ReactElement } from 'react';

import type { EquipmentItem } from '@/api/installations/queries';
import { useLocalizer } from '@/ui/i18n/localizer';
import { ListCard } from '@/ui/primitives/card';
import type { IconName } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

const EQUIPMENT_ICONS: Record<EquipmentItem['category'], IconName> = {
  heat_pump: 'heat-pump-outline',
  panel: 'solar-panel',
  inverter: 'sine-wave',
  battery: 'home-battery-outline',
  ac_indoor: 'air-conditioner',
  ac_outdoor: 'hvac',
  radiator: 'radiator',
  ufh: 'heating-coil',
  tank: 'water-boiler',
  labor: 'wrench-outline',
};

function EquipmentRow({ item }: { item: EquipmentItem }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { category, name, quantity, serial_number } = item;
  const details = [
    t(`quotes.category.${category}`),
    serial_number && t('service.equipment.serialNumber', { number: serial_number }),
  ];

  return (
    <ListRow
      leading={<IconTile icon={EQUIPMENT_ICONS[category]} tone="success" shape="square" />}
      title={name}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        quantity > 1 && <Text variant="bodyStrong">{`×\u00A0${formatNumber(quantity)}`}</Text>
      }
    />
  );
}

export function EquipmentCard({ equipment }: { equipment: EquipmentItem[] }): ReactElement {
  return (
    <ListCard>
      {equipment.map((item, index) => (
        <EquipmentRow key={index} item={item} />
      ))}
    </ListCard>
  );
}
