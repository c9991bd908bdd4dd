import type { TFunction } from 'i18next';

const COMMON_ROOMS = ['livingRoom', 'bedroom', 'kitchen', 'office', 'childRoom'] as const;

/** Returns the first common room name that is free, then numbered names. */
export function suggestRoomName(rooms: readonly { name: string }[], t: TFunction): string {
  const usedNames = new Set(rooms.map((room) => room.name));
  const commonName = COMMON_ROOMS.map((room) => t(`wizard.rooms.common.${room}`)).find(
    (name) => !usedNames.has(name),
  );

  return commonName ?? t('wizard.rooms.numberedRoom', { roomNumber: rooms.length + 1 });
}
