import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openCalculator } from '@/components/quotes/calculator-tiles';
import { QUOTE_TYPE_VISUALS } from '@/components/quotes/quote-visuals';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import { Illustration } from '@/ui/illustrations/illustration';
import { Grid } from '@/ui/primitives/grid';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { useColors } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

/** The four calculators in one row. */
export function CalculatorShortcuts(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Grid columnCount={4} gap={10}>
      {QUOTE_TYPES.map((type) => (
        <Touchable key={type} onPress={() => openCalculator(type)} style={styles.shortcut}>
          <View style={[styles.tile, { backgroundColor: colors[QUOTE_TYPE_VISUALS[type].color] }]}>
            <Illustration svg={QUOTE_TYPE_VISUALS[type].svg} width="88%" />
          </View>
          <View style={styles.label}>
            <Text variant="tab" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {t(`sales.home.calculator.${type}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  shortcut: { gap: 6 },
  // The Polish names need the gaps between the tiles on a 320-point screen.
  label: { marginHorizontal: -6 },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
