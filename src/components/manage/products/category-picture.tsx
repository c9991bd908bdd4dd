import type { ReactElement } from 'react';

import { BatteryPicture, QuoteTypePicture } from '@/components/quotes/quote-visuals';
import type { ProductCategory } from '@/core/catalog/types';
import { IconTile } from '@/ui/primitives/tile';

const PICTURES: Record<ProductCategory, ReactElement> = {
  heat_pump: <QuoteTypePicture type="heat_pump" />,
  panel: <QuoteTypePicture type="pv" />,
  inverter: <IconTile icon="sine-wave" tone="warning" size={56} shape="square" />,
  battery: <BatteryPicture />,
  ac_indoor: <QuoteTypePicture type="ac" />,
  ac_outdoor: <IconTile icon="hvac" tone="info" size={56} shape="square" />,
  radiator: <QuoteTypePicture type="heating" />,
  ufh: <IconTile icon="heating-coil" tone="danger" size={56} shape="square" />,
  tank: <IconTile icon="water-boiler" tone="info" size={56} shape="square" />,
  labor: <IconTile icon="hammer-wrench" size={56} shape="square" />,
};

export function CategoryPicture({ category }: { category: ProductCategory }): ReactElement {
  return PICTURES[category];
}
