import type { TFunction } from 'i18next';

import type { EquipmentItem, InstallationSummary } from '@/api/installations/queries';

export function hasEquipment(
  { equipment }: InstallationSummary,
  category: EquipmentItem['category'],
): boolean {
  return equipment.some((item) => item.category === category);
}

export function getInstallationTitle(installation: InstallationSummary, t: TFunction): string {
  const isCombined = hasEquipment(installation, 'heat_pump') && hasEquipment(installation, 'panel');

  return t(`service.installation.types.${isCombined ? 'combined' : installation.type}`);
}

export function getInstallationAddress({ address, city }: InstallationSummary): string {
  return [address, city].filter(Boolean).join(', ');
}
