import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type ImageViewerAction = {
  label: string;
  onPress: () => void;
};

type HeaderButtonProps = ImageViewerAction & {
  icon: ComponentProps<typeof MaterialCommunityIcons>['name'];
};

function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <MaterialCommunityIcons name={icon} size={24} color="white" />
    </Pressable>
  );
}

export type ImageViewerHeaderProps = {
  closeAction: ImageViewerAction;
  shareAction?: ImageViewerAction;
};

/** The viewer's backdrop is black in both colour schemes, so these buttons use no theme. */
export function ImageViewerHeader({
  closeAction,
  shareAction,
}: ImageViewerHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <StatusBar style="light" />
      <HeaderButton icon="close" {...closeAction} />
      {shareAction && <HeaderButton icon="share-variant-outline" {...shareAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
  button: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(40, 40, 40, 0.8)',
  },
  pressed: { opacity: 0.6 },
});
