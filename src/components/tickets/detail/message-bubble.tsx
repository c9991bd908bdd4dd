import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

const TAIL_RADIUS = 6;

type MessageBubbleProps = {
  /** Whether it comes from the reader's side of the conversation. */
  isOwn: boolean;
  caption: string;
  body: string;
  children?: ReactNode;
  ref?: Ref<View>;
};

export function MessageBubble({
  isOwn,
  caption,
  body,
  children,
  ref,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();

  return (
    <View ref={ref} style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Column accessible gap={0}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text selectable>{body}</Text>
      </Column>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    gap: 8,
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.successTint,
  },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
}));
