import type { ReactElement } from 'react';

import type { Emitter, QuoteSnapshot, QuoteType } from '@/core/quotes/types';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { acSvg } from '@/ui/illustrations/svg/ac';
import { batterySvg } from '@/ui/illustrations/svg/battery';
import { heatPumpSvg } from '@/ui/illustrations/svg/heat-pump';
import { heatingSvg } from '@/ui/illustrations/svg/heating';
import type { HouseEquipment } from '@/ui/illustrations/svg/house';
import { pvSvg } from '@/ui/illustrations/svg/pv';
import type { IconName } from '@/ui/primitives/icon';
import type { ColorName } from '@/ui/theme/tokens';

export const QUOTE_TYPE_VISUALS: Record<QuoteType, { svg: string; color: ColorName }> = {
  heat_pump: { svg: heatPumpSvg, color: 'heatPumpTint' },
  pv: { svg: pvSvg, color: 'pvTint' },
  ac: { svg: acSvg, color: 'acTint' },
  heating: { svg: heatingSvg, color: 'heatingTint' },
};

export const EMITTER_ICONS: Record<Emitter, IconName> = {
  radiators: 'radiator',
  underfloor: 'heating-coil',
};

export function QuoteTypePicture({
  type,
  size,
}: {
  type: QuoteType;
  size?: 'thumbnail' | 'large';
}): ReactElement {
  return <IllustrationTile {...QUOTE_TYPE_VISUALS[type]} size={size} />;
}

export function BatteryPicture(): ReactElement {
  return <IllustrationTile svg={batterySvg} color="successTint" />;
}

/** The house shows only what the quote is about. */
export function getHouseEquipment(snapshot: QuoteSnapshot): HouseEquipment {
  if (snapshot.type === 'pv') {
    return {
      hasPanels: true,
      hasBattery: snapshot.inputs.has_storage,
      hasOutdoorUnit: snapshot.inputs.heat_pump !== null,
    };
  }
  return { hasPanels: false, hasBattery: false, hasOutdoorUnit: snapshot.type !== 'heating' };
}
