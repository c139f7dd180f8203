import { Platform } from 'react-native';

/** Defines tests only under the Jest preset of `platform`. */
export function describePlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
