import type { AcDetails, HeatingDetails } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

export type RoomText = { label: string; value: string; caption: string };

export function describeAcRooms({ rooms }: AcDetails, { t, formatPower }: Localizer): RoomText[] {
  return rooms.map((room) => ({
    label: room.name,
    value: formatPower(room.indoor_power_w),
    caption: t('result.rooms.load', { power: formatPower(room.load_w) }),
  }));
}

export function describeHeatingRooms(
  { rooms }: HeatingDetails,
  { t, formatQuantity }: Localizer,
): RoomText[] {
  return rooms.map((room) => {
    const load = t('result.rooms.load', { power: formatQuantity(room.load_w, 'W') });

    if (room.pipe_length_m !== null) {
      return {
        label: room.name,
        value: t('result.rooms.pipe', { length: formatQuantity(room.pipe_length_m, 'm') }),
        caption: `${load} · ${t('quotes.loopCount', { count: room.loop_count ?? 0 })}`,
      };
    }

    const output = formatQuantity(room.radiator_output_w ?? 0, 'W');
    return {
      label: room.name,
      value: t('quotes.radiatorCount', { count: room.radiator_count ?? 0 }),
      caption: `${load} · ${t('result.rooms.output', { power: output })}`,
    };
  });
}
