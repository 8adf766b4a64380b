import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns whether the screen has the focus and the app is active. While an iOS app is inactive,
 * expo-gl queues every GL call without running it.
 */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsAppActive(appState === 'active')
    );
    return () => subscription.remove();
  }, []);

  return isFocused && isAppActive;
}
