import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme/theme';
import { radii, spacing, type ColorName } from '@/ui/theme/tokens';

import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  color?: ColorName;
  gap?: number;
  /** `hero` has the larger padding and radius of a screen's headline card. */
  size?: 'regular' | 'hero';
  onPress?: () => void;
};

export function Card({
  children,
  color = 'surface',
  gap = spacing.gap,
  size = 'regular',
  onPress,
}: CardProps): ReactElement {
  const colors = useColors();
  const style = [styles[size], { backgroundColor: colors[color], gap }];

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {children}
      </Touchable>
    );
  }
  return <View style={style}>{children}</View>;
}

export function Divider(): ReactElement {
  const colors = useColors();

  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card whose children are separated by dividers. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  regular: { padding: spacing.card, borderRadius: radii.card },
  hero: { padding: spacing.gutter, borderRadius: radii.hero, overflow: 'hidden' },
});
