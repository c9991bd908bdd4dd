import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/ui/illustrations/illustration';
import { buildHouseSvg } from '@/ui/illustrations/svg/house';
import { lightColors } from '@/ui/theme/tokens';

// The sun is drawn in the house's own coordinates, so the two scale together.
const SUN = `<g fill="${lightColors.accent}">
  <circle cx="104" cy="-52" r="31" opacity="0.12"/>
  <circle cx="104" cy="-52" r="24" opacity="0.25"/>
  <circle cx="104" cy="-52" r="17.5"/>
</g>`;

const HOUSE = buildHouseSvg({ hasPanels: true, hasOutdoorUnit: true, hasBattery: true });
const PICTURE = HOUSE.replace('</svg>', `${SUN}</svg>`);

/** Fills its parent with the fully equipped house under the sun. */
export function WelcomePicture(): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Illustration svg={PICTURE} width="100%" />
    </View>
  );
}
