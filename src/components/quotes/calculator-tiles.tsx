import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import type { QuoteType } from '@/core/quotes/types';
import { Illustration } from '@/ui/illustrations/illustration';
import { Grid } from '@/ui/primitives/grid';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { useColors } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

import { QUOTE_TYPE_VISUALS } from './quote-visuals';

export function openCalculator(type: QuoteType): void {
  router.navigate(`/calculator/${type}`);
}

export function CalculatorTiles({
  onSelect,
}: {
  onSelect: (type: QuoteType) => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Grid>
      {QUOTE_TYPES.map((type) => (
        <Touchable
          key={type}
          onPress={() => onSelect(type)}
          style={[styles.tile, { backgroundColor: colors[QUOTE_TYPE_VISUALS[type].color] }]}
        >
          <View style={styles.picture}>
            <Illustration svg={QUOTE_TYPE_VISUALS[type].svg} width={84} />
          </View>
          <Text variant="bodyStrong">{t(`quotes.type.${type}.name`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`quotes.type.${type}.tagline`)}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingLeft: 14,
    paddingRight: 6,
    paddingBottom: 14,
    borderRadius: radii.card,
  },
  picture: { alignSelf: 'flex-end', marginBottom: -8 },
});
