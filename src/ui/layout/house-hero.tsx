import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/ui/illustrations/illustration';
import { buildHouseSvg, type HouseEquipment } from '@/ui/illustrations/svg/house';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { typography } from '@/ui/theme/tokens';

const HOUSE_WIDTH_RATIO = 0.37;
const HOUSE_ASPECT_RATIO = 272 / 238;
const MAX_FONT_SCALE_WITH_HOUSE = 1.3;
const FIGURE_WIDTH_RATIO = 0.47;
const CHARACTER_WIDTH_EM = 0.53;

type HouseHeroProps = { equipment: HouseEquipment; children: ReactNode; footer?: ReactNode };

/** A headline card with the house beside the text. Large system text takes the house's space. */
export function HouseHero({ equipment, children, footer }: HouseHeroProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const houseWidth = width * HOUSE_WIDTH_RATIO;

  return (
    <Card color="hero" size="hero" gap={8}>
      <Row gap={0} align={footer ? 'flex-start' : 'center'}>
        <Column gap={2} fill>
          {children}
        </Column>
        {fontScale <= MAX_FONT_SCALE_WITH_HOUSE && (
          <View
            style={{
              marginTop: -10,
              marginBottom: footer ? 0 : -10,
              marginRight: -18,
              marginLeft: -6,
            }}
          >
            <Illustration
              svg={buildHouseSvg(equipment)}
              width={houseWidth}
              height={houseWidth / HOUSE_ASPECT_RATIO}
            />
          </View>
        )}
      </Row>
      {footer}
    </Card>
  );
}

/** The headline figure of a `HouseHero`, set as large as fits on one line beside the house. */
export function HeroFigure({ text }: { text: string }): ReactElement {
  const { width } = useWindowDimensions();
  const fittingSize = (width * FIGURE_WIDTH_RATIO) / (text.length * CHARACTER_WIDTH_EM);

  return (
    <Text
      variant="display"
      color="onHero"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize: Math.min(typography.display.fontSize, Math.floor(fittingSize)) }}
    >
      {text}
    </Text>
  );
}
