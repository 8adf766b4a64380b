import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Returns when the screen last gained focus. A tab stays mounted for days, and "Today" moves on. */
export function useFocusDate(): Date {
  const [focusDate, setFocusDate] = useState(() => new Date());
  useFocusEffect(useCallback(() => setFocusDate(new Date()), []));
  return focusDate;
}
