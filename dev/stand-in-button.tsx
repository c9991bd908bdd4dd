import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

type StandInButtonProps = {
  label: string;
  onPress: () => void;
};

/** Deliberately outside the design system, so that nobody takes it for a part of the app. */
export function StandInButton({ label, onPress }: StandInButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: '#2C2C2E',
  },
  label: { color: 'white', fontSize: 15 },
});
