import * as Haptics from 'expo-haptics';

export function playSuccessHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
