import type { ContentCover } from '@/api/content/hooks';
import { QUOTE_TYPE_VISUALS } from '@/components/quotes/quote-visuals';
import { batterySvg } from '@/ui/illustrations/svg/battery';
import { meterSvg } from '@/ui/illustrations/svg/meter';
import { serviceSvg } from '@/ui/illustrations/svg/service';
import { subsidySvg } from '@/ui/illustrations/svg/subsidy';
import { thermostatSvg } from '@/ui/illustrations/svg/thermostat';
import type { ColorName } from '@/ui/theme/tokens';

export const CONTENT_COVERS: Record<ContentCover, { svg: string; color: ColorName }> = {
  ...QUOTE_TYPE_VISUALS,
  battery: { svg: batterySvg, color: 'successTint' },
  subsidy: { svg: subsidySvg, color: 'successTint' },
  meter: { svg: meterSvg, color: 'pvTint' },
  thermostat: { svg: thermostatSvg, color: 'heatingTint' },
  service: { svg: serviceSvg, color: 'infoTint' },
};
