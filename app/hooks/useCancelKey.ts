import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, Android's back button (Escape in a browser) closes the caller and not the screen. */
export function useCancelKey(onCancel: () => void): void {
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      cancel();
      return true;
    });
    return () => listener.remove();
  }, []);
}
