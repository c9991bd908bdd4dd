import { sumRoomAreaM2 } from '@/core/building/rooms';
import type { QuoteSnapshot, QuoteType } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

export function formatSize(type: QuoteType, sizeW: number, { formatPower }: Localizer): string {
  return formatPower(sizeW, type === 'pv' ? 'kWp' : 'kW');
}

function describeScope(snapshot: QuoteSnapshot, { t, formatQuantity }: Localizer): string {
  switch (snapshot.type) {
    case 'heat_pump':
      return formatQuantity(snapshot.inputs.heated_area_m2, 'm²', 2);
    case 'pv':
      return snapshot.details
        ? t('quotes.panelCount', { count: snapshot.details.panel_count })
        : formatQuantity(snapshot.inputs.annual_consumption_kwh, 'kWh');
    case 'ac':
      return t('quotes.roomCount', { count: snapshot.inputs.rooms.length });
    case 'heating':
      return formatQuantity(sumRoomAreaM2(snapshot.inputs.rooms), 'm²', 2);
  }
}

/** The size and scope of a quote, such as "11.5 kW · 150 m²". */
export function summarizeSystem(snapshot: QuoteSnapshot, localizer: Localizer): string {
  const scope = describeScope(snapshot, localizer);

  // A north roof has no computable size.
  if (snapshot.size_w === 0) return scope;
  return `${formatSize(snapshot.type, snapshot.size_w, localizer)} · ${scope}`;
}
