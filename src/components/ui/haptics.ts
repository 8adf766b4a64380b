import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  // On Android, `selectionAsync` runs the motor for 50 ms and needs the VIBRATE permission.
  if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  } else {
    void selectionAsync();
  }
}
