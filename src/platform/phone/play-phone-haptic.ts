import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playPhoneHaptic(): Promise<void> {
  if (Platform.OS === 'android') {
    // The other expo-haptics calls need the VIBRATE permission.
    return Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  }
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
