import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time at which the user last came to this screen, from another screen or another app. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(new Date());
      updateTime();
      const subscription = AppState.addEventListener('change', updateTime);
      return () => subscription.remove();
    }, []),
  );
  return now;
}
