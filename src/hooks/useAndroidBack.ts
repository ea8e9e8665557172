import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is defined. The caller that took it over last gets the press. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  // `BackHandler` calls its newest listener first, so subscribing again on a render would change the order.
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
