import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playTapHaptic(): void {
  // Rejects on devices without a vibration motor, such as most tablets.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
