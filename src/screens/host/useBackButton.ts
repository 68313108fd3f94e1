import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * Gives Android's back button to `onBack`, or to the router while `onBack` is undefined. The latest
 * listener runs first, so one that is added on mount could rank below the router's.
 */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (onBack === undefined) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
